import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Appearance } from '@/domain/appearance';
import { READER_COLORS } from '@/domain/readerColors';
import { useReadingFonts } from './useReadingFonts';

const MARGIN_SPACING = { narrow: 's', normal: 'm', wide: 'xl' } as const;
const TEXT_HEIGHT = 168;

/** Its height is fixed, so that the controls below stay under the finger as the text changes. */
export function AppearanceSample({ appearance }: { readonly appearance: Appearance }) {
    const { t } = useTranslation('reader');
    const { fontFamily, fontSize, lineSpacing, theme, margin, alignment } = appearance;
    const fontName = useReadingFonts()[fontFamily];
    const { page, text } = READER_COLORS[theme];
    const lineHeight = fontSize * lineSpacing;
    return (
        <Card
            height={200}
            paddingVertical="m"
            paddingHorizontal={MARGIN_SPACING[margin]}
            overflow="hidden"
            style={{ backgroundColor: page }}
        >
            <Text
                allowFontScaling={false}
                numberOfLines={Math.floor(TEXT_HEIGHT / lineHeight)}
                textAlign={alignment === 'justify' ? 'justify' : 'auto'}
                style={{ fontFamily: fontName, fontSize, lineHeight, color: text }}
            >
                {t('appearance.sample')}
            </Text>
        </Card>
    );
}
