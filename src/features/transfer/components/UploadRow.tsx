import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatFileSize } from '@/i18n/format';
import type { Upload } from '../uploads';

const STATE_ICONS = {
    receiving: { icon: Download, color: 'secondary' },
    importing: { icon: Download, color: 'secondary' },
    succeeded: { icon: CircleCheck, color: 'success' },
    failed: { icon: CircleAlert, color: 'error' },
} as const;

export function UploadRow({
    upload: { fileName, size, receivedSize, state, message, bookId },
}: {
    readonly upload: Upload;
}) {
    const { t } = useTranslation(['transfer', 'common']);
    const navigation = useNavigation();
    const progressText =
        state === 'receiving'
            ? t('received', { received: formatFileSize(receivedSize), total: formatFileSize(size) })
            : t('importing');
    return (
        <Box
            flexDirection="row"
            alignItems="center"
            gap="ms"
            paddingHorizontal="m"
            paddingVertical="ms"
        >
            <Icon {...STATE_ICONS[state]} />
            <Box flex={1} gap="xxs">
                <Text numberOfLines={2}>{fileName}</Text>
                <Text variant="caption" color={state === 'failed' ? 'error' : 'secondary'}>
                    {message ?? progressText}
                </Text>
                {state === 'receiving' && (
                    <ProgressBar
                        accessibilityLabel={fileName}
                        percent={(receivedSize / size) * 100}
                        marginTop="xs"
                    />
                )}
            </Box>
            {bookId ? (
                <Button
                    variant="text"
                    label={t('common:open')}
                    onPress={() => navigation.navigate('Reader', { bookId })}
                />
            ) : null}
        </Box>
    );
}
