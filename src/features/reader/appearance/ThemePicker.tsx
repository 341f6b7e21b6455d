import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { READER_THEME_NAMES, type ReaderThemeName } from '@/domain/appearance';
import { READER_COLORS } from '@/domain/readerColors';

interface ThemePickerProps {
    readonly value: ReaderThemeName;
    onChange(theme: ReaderThemeName): void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
    const { t } = useTranslation('reader');
    return (
        <Box
            role="radiogroup"
            aria-label={t('appearance.theme')}
            flexDirection="row"
            gap="xxs"
            style={{ marginHorizontal: -4 }}
        >
            {READER_THEME_NAMES.map((theme) => {
                const { page, text } = READER_COLORS[theme];
                const label = t(`appearance.themes.${theme}`);
                return (
                    <Touchable
                        key={theme}
                        role="radio"
                        aria-checked={theme === value}
                        accessibilityLabel={label}
                        onPress={() => onChange(theme)}
                        flex={1}
                        padding="xxs"
                        borderRadius="xl"
                        borderWidth={2}
                        borderColor={theme === value ? 'primary' : 'transparent'}
                    >
                        <Box
                            minHeight={60}
                            alignItems="center"
                            justifyContent="center"
                            borderRadius="l"
                            borderWidth={1}
                            borderColor="track"
                            style={{ backgroundColor: page }}
                        >
                            <Text
                                variant="serifTitle"
                                maxFontSizeMultiplier={1.3}
                                style={{ color: text }}
                            >
                                {t('appearance.themeSample')}
                            </Text>
                            <Text
                                variant="small"
                                maxFontSizeMultiplier={1.5}
                                style={{ color: text }}
                            >
                                {label}
                            </Text>
                        </Box>
                    </Touchable>
                );
            })}
        </Box>
    );
}
