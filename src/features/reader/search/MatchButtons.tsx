import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '../components/Pill';
import type { BookSearch } from './useBookSearch';

interface MatchButtonsProps {
    readonly search: BookSearch;
    onShowResults(): void;
}

export function MatchButtons({ search, onShowResults }: MatchButtonsProps) {
    const { t } = useTranslation('reader');
    const { matches, currentIndex } = search;
    const isListed = matches !== null && currentIndex >= 0;
    return (
        <>
            <PillButton
                icon={Search}
                label={
                    isListed
                        ? t('search.matchNumber', {
                              number: currentIndex + 1,
                              total: matches.length,
                          })
                        : t('search.title')
                }
                onPress={onShowResults}
            />
            {isListed && (
                <>
                    <IconButton
                        icon={ChevronUp}
                        accessibilityLabel={t('search.previous')}
                        onPress={() => search.stepMatch(-1)}
                    />
                    <IconButton
                        icon={ChevronDown}
                        accessibilityLabel={t('search.next')}
                        onPress={() => search.stepMatch(1)}
                    />
                </>
            )}
            <IconButton
                icon={X}
                iconSize={17}
                color="secondary"
                accessibilityLabel={t('search.end')}
                onPress={search.clearMatch}
            />
        </>
    );
}
