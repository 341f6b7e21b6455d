import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { MAX_FONT_SCALE, type Theme } from '@/theme/theme';

const ThemedText = createText<Theme>();

type TextProps = ComponentProps<typeof ThemedText>;

/** Headings start large and grow less, so that a long word still fits on a line. */
const HEADING_MAX_FONT_SCALES: Partial<Record<string, number>> = {
    header: 1.3,
    subheader: 1.4,
    title: 1.6,
    serifTitle: 1.5,
};

export function Text(props: TextProps) {
    const maxFontScale = HEADING_MAX_FONT_SCALES[props.variant ?? 'body'] ?? MAX_FONT_SCALE;
    return <ThemedText maxFontSizeMultiplier={maxFontScale} {...props} />;
}
