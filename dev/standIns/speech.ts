import type { SpeechServices } from '@/platform/speech';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

export function createPreviewSpeechServices(_environment: PreviewEnvironment): SpeechServices {
    return {};
}
