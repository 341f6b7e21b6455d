import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { FONT_FAMILIES, type FontFamily } from '@/domain/appearance';
import { useReadingFonts } from './useReadingFonts';

interface FontPickerProps {
    readonly value: FontFamily;
    onChange(fontFamily: FontFamily): void;
}

export function FontPicker({ value, onChange }: FontPickerProps) {
    const { t } = useTranslation('reader');
    const fontNames = useReadingFonts();
    return (
        <Box
            role="radiogroup"
            aria-label={t('appearance.font')}
            flexDirection="row"
            flexWrap="wrap"
            columnGap="s"
        >
            {FONT_FAMILIES.map((fontFamily) => (
                <Chip
                    key={fontFamily}
                    label={t(`appearance.fonts.${fontFamily}`)}
                    fontFamily={fontNames[fontFamily]}
                    isSelected={fontFamily === value}
                    onPress={() => onChange(fontFamily)}
                    flexGrow={1}
                    // Keeps the last chip from having a row to itself.
                    minWidth="26%"
                    maxWidth="100%"
                />
            ))}
        </Box>
    );
}
