import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { LabelList } from '@/components/LabelList';
import { SettingsGroup } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';

const COLLAPSED_DESCRIPTION_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 6;
const COLLAPSED_SUBJECT_COUNT = 8;

export function BookDescription({ book }: { readonly book: Book }) {
    const { t } = useTranslation('library');
    const [isExpanded, setIsExpanded] = useState(false);
    const { description } = book;
    // A work's subjects repeat its fandoms and tags, which have their own section.
    const subjects = book.work ? [] : book.subjects;
    if (!description && subjects.length === 0) return null;
    const isLong =
        (description?.length ?? 0) > COLLAPSED_DESCRIPTION_LENGTH ||
        subjects.length > COLLAPSED_SUBJECT_COUNT;
    const isCollapsed = isLong && !isExpanded;
    return (
        <SettingsGroup title={t('details.about')}>
            <Box padding="m" paddingBottom={isLong ? 'xs' : 'm'} gap="ms">
                {description ? (
                    <Text
                        variant="quote"
                        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
                    >
                        {description}
                    </Text>
                ) : null}
                {subjects.length > 0 && (
                    <LabelList
                        aria-label={t('details.subjects')}
                        labels={subjects.slice(
                            0,
                            isCollapsed ? COLLAPSED_SUBJECT_COUNT : undefined,
                        )}
                    />
                )}
                {isLong && (
                    <Button
                        variant="text"
                        label={t(isExpanded ? 'details.less' : 'details.more')}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </Box>
        </SettingsGroup>
    );
}
