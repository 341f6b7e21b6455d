import type { SpeechServices } from '../speech';
import type { FileStore } from '../storage';

export function createDeviceSpeechServices(_files: FileStore): SpeechServices {
    return {};
}
