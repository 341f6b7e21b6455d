import { File } from 'expo-file-system';
import type { ArchiveSite, DiscoverServices } from '../discover';
import type { FileStore } from '../storage';
import { DeviceBrowserView } from './DeviceBrowserView';

const ARCHIVE_DOMAINS = [
    'archiveofourown.org',
    'archiveofourown.com',
    'archiveofourown.net',
    'ao3.org',
];
const ARCHIVE_HOSTS = [
    ...ARCHIVE_DOMAINS,
    ...ARCHIVE_DOMAINS.map((domain) => `www.${domain}`),
    'download.archiveofourown.org',
    'secure.archiveofourown.org',
];

const ARCHIVE_SITE: ArchiveSite = {
    origin: 'https://archiveofourown.org',
    origins: ARCHIVE_HOSTS.map((host) => `https://${host}`),
};

export function createDeviceDiscoverServices(files: FileStore): DiscoverServices {
    return {
        archiveSite: ARCHIVE_SITE,
        BrowserView: DeviceBrowserView,
        async downloadFile(url, path, signal) {
            const file = new File(files.getUri(path));
            file.parentDirectory.create({ intermediates: true, idempotent: true });
            // The archive builds the file on request. A task waits 60 s for it on Android, and `downloadFileAsync` 10 s.
            const task = File.createDownloadTask(url, file, { signal, sessionType: 'foreground' });
            try {
                await task.downloadAsync();
            } finally {
                task.release();
            }
        },
    };
}
