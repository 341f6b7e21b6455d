import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import { CARD_PROPS } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/runtime/RuntimeContext';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { useOpenBook } from '../hooks/useOpenBook';
import { usePickFiles } from '../hooks/usePickFiles';
import { closeImportSheet, useIsImportSheetOpen } from '../importSheetStore';
import { ImportTaskList } from './ImportTaskList';

/** In a shorter window the tasks come first, since the source cards fill the sheet. */
const MIN_SOURCES_FIRST_HEIGHT = 700;

export function ImportSheet() {
    const { t } = useTranslation('importing');
    const { core, importer } = useRuntime();
    const navigation = useNavigation();
    const isOpen = useIsImportSheetOpen();
    const { height, fontScale } = useWindowDimensions();
    const pickFiles = usePickFiles();
    const openBook = useOpenBook();

    function dismissSheet(): void {
        closeImportSheet();
        // Clearing the rows at once would resize the sheet while it slides out.
        core.clock.schedule(importer.clearFinishedTasks, MOTION_DURATION_MS);
    }

    return (
        <Sheet isOpen={isOpen} title={t('title')} onClose={dismissSheet}>
            <Box
                gap="l"
                flexDirection={
                    height < MIN_SOURCES_FIRST_HEIGHT * fontScale ? 'column-reverse' : 'column'
                }
            >
                <Box gap="s">
                    <SourceCard
                        icon={FolderOpen}
                        title={t('files')}
                        description={t('filesDescription')}
                        onPress={() => pickFiles('files')}
                    />
                    <SourceCard
                        icon={Cloud}
                        title={t('cloudDrive')}
                        description={t('cloudDriveDescription')}
                        onPress={() => pickFiles('cloudDrive')}
                    />
                    <SourceCard
                        icon={Wifi}
                        title={t('wifiTransfer')}
                        description={t('wifiTransferDescription')}
                        onPress={() => {
                            closeImportSheet();
                            navigation.navigate('WifiTransfer');
                        }}
                    />
                </Box>
                <ImportTaskList onOpenBook={openBook} />
            </Box>
        </Sheet>
    );
}

interface SourceCardProps {
    readonly icon: LucideIcon;
    readonly title: string;
    readonly description: string;
    onPress(): void;
}

function SourceCard({ icon, title, description, onPress }: SourceCardProps) {
    return (
        <Touchable
            {...CARD_PROPS}
            accessibilityLabel={title}
            accessibilityHint={description}
            onPress={onPress}
            backgroundColor="background"
            flexDirection="row"
            alignItems="center"
            gap="ms"
            padding="ms"
        >
            <IconTile icon={icon} size={48} />
            <Box flex={1}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption">{description}</Text>
            </Box>
            <Icon icon={ChevronRight} size={20} color="secondary" />
        </Touchable>
    );
}
