import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import type { Appearance } from '@/domain/appearance';
import { AppearanceControls } from '@/features/reader/appearance/AppearanceControls';
import { AppearanceSample } from '@/features/reader/appearance/AppearanceSample';
import { useDefaultAppearance } from '@/features/reader/appearance/useDefaultAppearance';

export function DefaultAppearanceScreen() {
    const { t } = useTranslation('reader');
    const { defaultAppearance, isCustom, saveDefaultAppearance } = useDefaultAppearance();

    function save(appearance: Appearance | null): void {
        saveDefaultAppearance(appearance).catch(showErrorToast);
    }

    return (
        <ScrollScreen
            title={t('appearance.defaultTitle')}
            hasBackButton
            maxWidth={560}
            actions={
                isCustom && (
                    <Button
                        variant="text"
                        label={t('appearance.reset')}
                        onPress={() => save(null)}
                    />
                )
            }
        >
            <AppearanceSample appearance={defaultAppearance} />
            <AppearanceControls
                appearance={defaultAppearance}
                onChange={(changes) => save({ ...defaultAppearance, ...changes })}
            />
            <Text variant="small">{t('appearance.defaultExplanation')}</Text>
        </ScrollScreen>
    );
}
