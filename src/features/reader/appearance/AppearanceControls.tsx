import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
    appearanceSchema,
    FONT_SIZE_RANGE,
    LINE_SPACING_RANGE,
    type Appearance,
} from '@/domain/appearance';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { BrightnessBlock } from './BrightnessBlock';
import { FontPicker } from './FontPicker';
import { SliderBlock } from './SliderBlock';
import { ThemePicker } from './ThemePicker';

interface AppearanceProps {
    readonly appearance: Appearance;
    onChange(changes: Partial<Appearance>): void;
}

interface AppearanceControlsProps extends AppearanceProps {
    /** False for pages with a fixed layout, which no font or margin changes. */
    readonly isReflowable?: boolean;
    readonly hasPageDirection?: boolean;
    readonly hasPdfView?: boolean;
}

interface ChoiceProps extends AppearanceProps {
    readonly field: 'layout' | 'margin' | 'alignment' | 'pageDirection' | 'pdfView';
}

function Choice({ field, appearance, onChange }: ChoiceProps) {
    const { t } = useTranslation('reader');
    return (
        <SegmentedControl
            accessibilityLabel={t(`appearance.${field}`)}
            options={appearanceSchema.shape[field].options.map((value) => ({
                value,
                label: t(`appearance.choices.${value}`),
            }))}
            value={appearance[field]}
            onChange={(value) => onChange({ [field]: value })}
        />
    );
}

function ParagraphControls(props: AppearanceProps) {
    const { t } = useTranslation('reader');
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <>
            <Touchable
                accessibilityLabel={t('appearance.marginsAndAlignment')}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                minHeight={MIN_TOUCH_SIZE}
                paddingHorizontal="xxs"
            >
                <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ flexShrink: 1 }}>
                    {t('appearance.marginsAndAlignment')}
                </Text>
                <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
            </Touchable>
            {isExpanded && <Choice field="margin" {...props} />}
            {isExpanded && <Choice field="alignment" {...props} />}
        </>
    );
}

export function AppearanceControls({
    isReflowable = true,
    hasPageDirection = false,
    hasPdfView = false,
    ...props
}: AppearanceControlsProps) {
    const { t } = useTranslation('reader');
    const { appearance, onChange } = props;
    return (
        <Box gap="s">
            {hasPdfView && <Choice field="pdfView" {...props} />}
            <BrightnessBlock
                level={appearance.brightness}
                onChange={(brightness) => onChange({ brightness })}
            />
            <ThemePicker value={appearance.theme} onChange={(theme) => onChange({ theme })} />
            {isReflowable && (
                <>
                    <FontPicker
                        value={appearance.fontFamily}
                        onChange={(fontFamily) => onChange({ fontFamily })}
                    />
                    <SliderBlock
                        icon={ALargeSmall}
                        label={t('appearance.fontSize')}
                        value={appearance.fontSize}
                        valueText={t('appearance.points', { size: appearance.fontSize })}
                        range={FONT_SIZE_RANGE}
                        step={1}
                        onChange={(fontSize) => onChange({ fontSize })}
                    />
                    <SliderBlock
                        icon={MoveVertical}
                        label={t('appearance.lineSpacing')}
                        value={appearance.lineSpacing}
                        valueText={appearance.lineSpacing.toFixed(1)}
                        range={LINE_SPACING_RANGE}
                        step={0.1}
                        onChange={(lineSpacing) => onChange({ lineSpacing })}
                    />
                </>
            )}
            <Choice field="layout" {...props} />
            {hasPageDirection && <Choice field="pageDirection" {...props} />}
            {isReflowable && <ParagraphControls {...props} />}
        </Box>
    );
}
