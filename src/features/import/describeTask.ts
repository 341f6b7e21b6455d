import { i18n } from '@/i18n/i18n';
import type { ImportOutcome, ImportTask } from './importer';

export function describeOutcome(outcome: ImportOutcome): string {
    if (outcome.kind === 'failed') return i18n.t(`errors:${outcome.errorCode}`);
    if (outcome.kind === 'updated' && outcome.newChapterCount > 0) {
        return i18n.t('importing:outcomes.newChapters', { count: outcome.newChapterCount });
    }
    return i18n.t(`importing:outcomes.${outcome.kind}`);
}

/** Returns the line below a task's name, or null where its icon or progress bar says it all. */
export function describeTask({ step, progress, outcome }: ImportTask): string | null {
    if (progress !== null || outcome?.kind === 'imported') return null;
    return outcome ? describeOutcome(outcome) : i18n.t(`importing:steps.${step}`);
}
