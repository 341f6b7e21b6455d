import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { APP_SETTINGS } from '@/core/appSettings';
import { usePreference } from '@/hooks/usePreference';
import { useStreakDayCount } from '../hooks/useStreakDayCount';

export function StreakChip() {
    const { t } = useTranslation('stats');
    const navigation = useNavigation();
    const [{ statsEnabled }] = usePreference(APP_SETTINGS);
    const count = useStreakDayCount();
    if (!statsEnabled || count === 0) return null;
    return (
        <Chip
            icon={Flame}
            iconColor="accent"
            label={t('dayCount', { count })}
            accessibilityLabel={t('streakLabel', { count })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
        />
    );
}
