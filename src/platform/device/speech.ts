import type { SpeechServices } from '../speech';
import type { FileStore } from '../storage';
import { createDeviceMediaSession } from './speechMediaSession';
import { createDeviceSynthesizer } from './speechSynthesizer';

export function createDeviceSpeechServices(files: FileStore): SpeechServices {
    return {
        synthesizer: createDeviceSynthesizer(),
        mediaSession: createDeviceMediaSession(files),
    };
}
