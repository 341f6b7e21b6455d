import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { BookLink, PageImage } from '../bookView';
import { resolveLink, type ResolvedLink } from './resolveLink';

type PagePopup =
    | Extract<ResolvedLink, { kind: 'external' | 'footnote' }>
    | { readonly kind: 'image'; readonly image: PageImage };

export interface PagePopupState {
    /** Stays set after closing, so that the popup keeps its content while it animates out. */
    readonly popup: PagePopup | null;
    readonly isOpen: boolean;
    openLink(link: BookLink): void;
    openImage(image: PageImage): void;
    close(): void;
}

/** What a tap on a link or an image opens over the page. */
export function usePagePopup(
    content: BookContent,
    onJump: (locator: Locator) => void,
): PagePopupState {
    const { t } = useTranslation('reader');
    const { core } = useRuntime();
    const [popup, setPopup] = useState<PagePopup | null>(null);
    const [isOpen, setIsOpen] = useState(false);

    function open(nextPopup: PagePopup): void {
        setPopup(nextPopup);
        setIsOpen(true);
    }

    async function openLink(link: BookLink): Promise<void> {
        const isPending =
            link.kind === 'internal' &&
            !content.isComplete &&
            link.chapterIndex >= content.chapters.length;
        if (isPending) return showToast(t('links.pending'), { tone: 'info' });
        const resolvedLink = await resolveLink(core, content.contentId, link);
        if (resolvedLink.kind === 'refused') showToast(t('links.refused'), { tone: 'info' });
        else if (resolvedLink.kind === 'jump') onJump(resolvedLink.locator);
        else open(resolvedLink);
    }

    return {
        popup,
        isOpen,
        openLink: (link) => void openLink(link).catch(showErrorToast),
        openImage: (image) => open({ kind: 'image', image }),
        close: () => setIsOpen(false),
    };
}
