import { startMockArchive } from '../mockArchive/startMockArchive';
import { PREVIEW_PORT } from '../node/previewPorts';
import { startTransferRelay } from '../transferRelay/startTransferRelay';

/** Starts the loopback servers that stand in for the archive site and the phone's Wi-Fi socket. */
export async function startSideServers(): Promise<void> {
    await Promise.all([startMockArchive(PREVIEW_PORT), startTransferRelay(PREVIEW_PORT)]);
}
