import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import type { BrowserNavigation, BrowserViewProps } from '@/platform/discover';
import { useRuntime } from '@/runtime/RuntimeContext';
import { PAGE_SCRIPT, parsePageMessage, type WorkPage } from '../archivePage';
import { classifyUrl } from '../archiveUrls';

export interface ArchiveBrowser {
    readonly navigation: BrowserNavigation;
    readonly progress: number;
    readonly workPage: WorkPage | null;
    readonly error: { readonly status: number | null } | null;
    /** Changes when the view must be mounted anew. */
    readonly viewKey: number;
    readonly viewProps: BrowserViewProps;
    clearError(): void;
    /** Loads the current address in a new view, which also replaces one whose process has ended. */
    retry(): void;
}

/** The archive's own pages for 403 (a challenge) and 404 are shown, since the user can act on them. */
function isFailureStatus(status: number | null): boolean {
    return status === null || status === 429 || status >= 500;
}

function stripFragment(url: string): string {
    return url.replace(/#.*/, '');
}

export function useArchiveBrowser(initialUrl: string): ArchiveBrowser {
    const { t } = useTranslation('discover');
    const { archiveSite, links } = useRuntime().services;
    const [view, setView] = useState({ key: 0, url: initialUrl });
    const [navigation, setNavigation] = useState<BrowserNavigation>({
        url: initialUrl,
        canGoBack: false,
        canGoForward: false,
    });
    const [progress, setProgress] = useState(0);
    const [workPage, setWorkPage] = useState<WorkPage | null>(null);
    const [error, setError] = useState<ArchiveBrowser['error']>(null);

    function shouldLoad(url: string): boolean {
        const kind = classifyUrl(archiveSite, url);
        if (kind === 'external') links.openExternalUrl(url).catch(showErrorToast);
        if (kind === 'download') showToast(t('useImportButton'), { tone: 'info' });
        return kind === 'page';
    }

    return {
        navigation,
        progress,
        workPage:
            workPage && stripFragment(workPage.url) === stripFragment(navigation.url) && !error
                ? workPage
                : null,
        error,
        viewKey: view.key,
        viewProps: {
            initialUrl: view.url,
            pageScript: PAGE_SCRIPT,
            shouldLoad,
            onNavigate: setNavigation,
            onProgress: setProgress,
            onMessage(message, senderUrl) {
                const page = parsePageMessage(archiveSite, message, senderUrl);
                if (page) setWorkPage(page.kind === 'work' ? page : null);
            },
            onError: (status) => isFailureStatus(status) && setError({ status }),
        },
        clearError: () => setError(null),
        retry() {
            setError(null);
            setView({
                key: view.key + 1,
                url:
                    classifyUrl(archiveSite, navigation.url) === 'page' ? navigation.url : view.url,
            });
        },
    };
}
