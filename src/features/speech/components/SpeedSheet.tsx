import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SliderBlock } from '@/features/reader/appearance/SliderBlock';
import { usePreference } from '@/hooks/usePreference';
import { i18n } from '@/i18n/i18n';
import { SPEECH_SPEED, SPEED_RANGE } from '../speechSettings';

const PRESET_SPEEDS = [0.8, 1, 1.2, 1.5, 2];

export function formatSpeed(speed: number): string {
    return i18n.t('speech:speed.value', { speed: speed.toFixed(1) });
}

export function SpeedSheet({ isOpen, onClose }: { readonly isOpen: boolean; onClose(): void }) {
    const { t } = useTranslation('speech');
    const [speed, setSpeed] = usePreference(SPEECH_SPEED);
    return (
        <Sheet
            isOpen={isOpen}
            title={t('speed.title')}
            isContentDraggable={false}
            onClose={onClose}
        >
            <SliderBlock
                icon={Gauge}
                label={t('speed.title')}
                value={speed}
                valueText={formatSpeed(speed)}
                range={SPEED_RANGE}
                step={0.1}
                onChange={setSpeed}
            />
            <Box marginTop="ms">
                <SegmentedControl
                    accessibilityLabel={t('speed.presets')}
                    options={PRESET_SPEEDS.map((value) => ({ value, label: formatSpeed(value) }))}
                    value={speed}
                    onChange={setSpeed}
                />
            </Box>
        </Sheet>
    );
}
