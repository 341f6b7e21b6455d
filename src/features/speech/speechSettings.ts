import { z } from 'zod';
import { definePreference } from '@/core/preferences';

export const SPEED_RANGE = { min: 0.5, max: 2 } as const;

export const SPEECH_SPEED = definePreference(
    'speechSpeed',
    z.number().min(SPEED_RANGE.min).max(SPEED_RANGE.max),
    1,
);

/** The id of the voice that the user chose, by the primary language subtag of the book. */
export const SPEECH_VOICE_IDS = definePreference(
    'speechVoiceIds',
    z.record(z.string(), z.string()),
    {},
);
