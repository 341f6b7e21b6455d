import type { ArchiveServices } from './archives';
import type { DiscoverServices } from './discover';
import type { ImportSourceServices } from './importSources';
import type { PdfServices } from './pdf';
import type { SpeechServices } from './speech';
import type { StorageServices } from './storage';
import type { SyncServices } from './sync';
import type { SystemServices } from './system';
import type { TransferServices } from './transfer';
import type { WidgetServices } from './widget';

/** Everything that the app asks of the device. The entry point hands it in. */
export type Services = StorageServices &
    SystemServices &
    ArchiveServices &
    DiscoverServices &
    ImportSourceServices &
    PdfServices &
    SpeechServices &
    SyncServices &
    TransferServices &
    WidgetServices;
