import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { ReaderNavigation } from '../hooks/useReaderNavigation';
import { PillButton } from './Pill';

/** The way back after a jump. */
export function ReturnButtons({ navigation }: { readonly navigation: ReaderNavigation }) {
    const { t } = useTranslation('reader');
    const { jumpOrigin, location } = navigation;
    const pageNumber = jumpOrigin?.pageCount === location?.pageCount && jumpOrigin?.pageNumber;
    return (
        <>
            <PillButton
                icon={Undo2}
                label={pageNumber ? t('backToPage', { pageNumber }) : t('backToReading')}
                onPress={navigation.returnFromJump}
            />
            <IconButton
                icon={X}
                iconSize={17}
                color="secondary"
                accessibilityLabel={t('stayHere')}
                onPress={navigation.clearJumpHistory}
                style={{ marginLeft: -8 }}
            />
        </>
    );
}
