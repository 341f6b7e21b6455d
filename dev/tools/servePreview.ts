import { startPreviewServer } from './previewServer';

void startPreviewServer();
