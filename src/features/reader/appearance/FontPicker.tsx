import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { FONT_FAMILIES, type FontFamily } from '@/domain/appearance';
import { ScrollView } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { useReadingFonts } from './useReadingFonts';

interface FontPickerProps {
    readonly value: FontFamily;
    onChange(fontFamily: FontFamily): void;
}

export function FontPicker({ value, onChange }: FontPickerProps) {
    const { t } = useTranslation('reader');
    const { spacing } = useAppTheme();
    const fontNames = useReadingFonts();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ flexGrow: 0, marginHorizontal: -spacing.m }}
        >
            <Box
                role="radiogroup"
                aria-label={t('appearance.font')}
                flexDirection="row"
                gap="s"
                paddingHorizontal="m"
            >
                {FONT_FAMILIES.map((fontFamily) => (
                    <Chip
                        key={fontFamily}
                        label={t(`appearance.fonts.${fontFamily}`)}
                        fontFamily={fontNames[fontFamily]}
                        isSelected={fontFamily === value}
                        onPress={() => onChange(fontFamily)}
                    />
                ))}
            </Box>
        </ScrollView>
    );
}
