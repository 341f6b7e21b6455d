import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import type { SleepDuration, SleepTimer } from '../sleepTimer';

const DURATIONS = [null, 5, 15, 30, 45, 60, 'chapter'] as const;

interface SleepTimerSheetProps {
    readonly isOpen: boolean;
    readonly timer: SleepTimer | null;
    onSelect(duration: SleepDuration | null): void;
    onClose(): void;
}

export function SleepTimerSheet({ isOpen, timer, onSelect, onClose }: SleepTimerSheetProps) {
    const { t } = useTranslation('speech');
    const selectedDuration = timer?.duration ?? null;
    const endTimeText = timer?.endsAt
        ? t('sleepTimer.endsAt', { time: dayjs(timer.endsAt).format('h:mm A') })
        : undefined;

    function formatLabel(duration: SleepDuration | null): string {
        if (typeof duration === 'number') return t('sleepTimer.minutes', { minutes: duration });
        return t(duration === 'chapter' ? 'sleepTimer.endOfChapter' : 'sleepTimer.off');
    }

    return (
        <Sheet isOpen={isOpen} title={t('sleepTimer.title')} onClose={onClose}>
            <Box role="radiogroup">
                {DURATIONS.map((duration) => (
                    <SheetRow
                        key={String(duration)}
                        label={formatLabel(duration)}
                        description={duration === selectedDuration ? endTimeText : undefined}
                        isSelected={duration === selectedDuration}
                        onPress={() => {
                            onSelect(duration);
                            onClose();
                        }}
                    />
                ))}
            </Box>
        </Sheet>
    );
}
