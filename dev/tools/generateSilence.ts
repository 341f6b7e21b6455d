// Writes the silent track that holds the media session while the synthesizer speaks.
import { writeFileSync } from 'node:fs';
import { resolveProjectPath } from '@webview/build/paths';

const SAMPLE_RATE = 8000;
const DURATION_SECONDS = 120;
const HEADER_LENGTH = 44;
/** The midpoint of unsigned 8-bit PCM. */
const SILENT_SAMPLE = 128;

const sampleCount = SAMPLE_RATE * DURATION_SECONDS;
const wav = Buffer.alloc(HEADER_LENGTH + sampleCount, SILENT_SAMPLE);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // Format chunk length
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // Channel count
wav.writeUInt32LE(SAMPLE_RATE, 24);
wav.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
wav.writeUInt16LE(1, 32); // Bytes per frame
wav.writeUInt16LE(8, 34); // Bits per sample
wav.write('data', 36);
wav.writeUInt32LE(sampleCount, 40);

writeFileSync(resolveProjectPath('assets/silence.wav'), wav);
