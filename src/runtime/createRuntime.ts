import { openCore, type Core } from '@/core/core';
import { createConverter } from '@/features/conversion/createConverter';
import { createWorkDownloader, type WorkDownloader } from '@/features/discover/workDownloader';
import { createImporter } from '@/features/import/createImporter';
import { createSearchIndexer, type SearchIndexer } from '@/features/search/searchIndexer';
import { createSpeechPlayer, type SpeechPlayer } from '@/features/speech/speechPlayer';
import { createSyncController, type SyncController } from '@/features/sync/syncController';
import { createWidgetPublisher } from '@/features/widget/widgetPublisher';
import type { Services } from '@/platform/services';

/** The long-lived parts of the app, which outlast any screen. */
export interface Runtime {
    readonly core: Core;
    readonly services: Services;
    readonly converter: ReturnType<typeof createConverter>;
    readonly importer: ReturnType<typeof createImporter>;
    readonly searchIndexer: SearchIndexer;
    readonly speechPlayer: SpeechPlayer;
    readonly syncController: SyncController;
    readonly workDownloader: WorkDownloader;
}

export async function createRuntime(services: Services): Promise<Runtime> {
    const core = await openCore(services);
    const converter = createConverter(core, services);
    const importer = createImporter(core, converter);
    const searchIndexer = createSearchIndexer(core);
    const speechPlayer = createSpeechPlayer(core, services);
    const syncController = createSyncController(core, services);
    const workDownloader = createWorkDownloader(core, importer, services);

    await importer.start();
    searchIndexer.start();
    speechPlayer.start();
    syncController.start();
    createWidgetPublisher(core, services).start();

    return {
        core,
        services,
        converter,
        importer,
        searchIndexer,
        speechPlayer,
        syncController,
        workDownloader,
    };
}
