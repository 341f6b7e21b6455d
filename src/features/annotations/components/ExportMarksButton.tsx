import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';

export function ExportMarksButton({ onPress }: { onPress(): void }) {
    const { t } = useTranslation('annotations');
    return (
        <IconButton
            icon={Share}
            accessibilityLabel={t('export')}
            onPress={() => onPress()}
            style={{ marginRight: -10 }}
        />
    );
}
