export type SpeechServices = Record<never, never>;
