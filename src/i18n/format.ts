import dayjs from 'dayjs';
import { i18n } from './i18n';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

export function formatFileSize(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    while (value >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
        value /= 1024;
        unitIndex += 1;
    }
    const fractionDigits = unitIndex >= 2 && value < 100 ? 1 : 0;
    return `${value.toFixed(fractionDigits)} ${SIZE_UNITS[unitIndex]}`;
}

/** Rounds to the nearest minute. */
export function splitDuration(seconds: number): { hours: number; minutes: number } {
    const totalMinutes = Math.round(seconds / 60);
    return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Formats as "45 min", "2 h" or "3 h 10 min". */
export function formatDuration(seconds: number): string {
    const { hours, minutes } = splitDuration(seconds);
    if (hours === 0) return i18n.t('minutes', { minutes });
    return minutes === 0
        ? i18n.t('hours', { hours })
        : i18n.t('hoursAndMinutes', { hours, minutes });
}

/** Rounds down, so that 100% means the end. */
export function formatPercent(percent: number): string {
    return i18n.t('percent', { value: Math.floor(percent) });
}

export function formatDate(time: number): string {
    return dayjs(time).format('MMM D, YYYY');
}
