import { File } from 'expo-file-system';
import type { ArchiveSite, DiscoverServices } from '../discover';
import { DeviceBrowserView } from './DeviceBrowserView';
import { prepareDestination } from './fileStore';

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

export function createDeviceDiscoverServices(): DiscoverServices {
    return {
        archiveSite: ARCHIVE_SITE,
        BrowserView: DeviceBrowserView,
        async downloadFile(url, path, signal) {
            const file = prepareDestination(path);
            // The archive builds the file on request. On Android a task waits 60 s for it, and
            // `downloadFileAsync` only 10 s.
            const task = File.createDownloadTask(url, file, { signal, sessionType: 'foreground' });
            try {
                await task.downloadAsync();
            } finally {
                task.release();
            }
        },
    };
}
