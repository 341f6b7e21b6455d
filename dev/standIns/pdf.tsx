import type * as PdfJs from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { LoadingState } from '@/components/EmptyState';
import { AppError } from '@/domain/errors';
import { PagedViewport } from '@/features/reader/imagePager/PagedViewport';
import { buildSpreads } from '@/features/reader/imagePager/pageLayout';
import { ScrollingViewport } from '@/features/reader/imagePager/ScrollingViewport';
import { useAspectRatios } from '@/features/reader/imagePager/useAspectRatios';
import type { PdfPageViewProps, PdfServices } from '@/platform/pdf';
import { createPdfOptions, PDF_WORKER_NAME } from '@webview/converter/formats/pdf/pdfOptions';
import { PdfCanvasPage } from './PdfCanvasPage';

declare global {
    /** pdf.js defines this wherever it runs. */
    var pdfjsLib: typeof PdfJs | undefined;
}

/** The converter's PDF bundle already contains pdf.js, which saves Metro from compiling it. */
const PDF_SCRIPT_PATH = '/generated/pages/converter/pdf.js';
const PAGES_PATH = '/generated/pages/';
const PAGE_GAP = 8;

async function openPdf(url: string, password?: string): Promise<PdfJs.PDFDocumentProxy> {
    if (!globalThis.pdfjsLib) {
        await new Promise((onload, onerror) => {
            const script = document.createElement('script');
            document.head.append(Object.assign(script, { src: PDF_SCRIPT_PATH, onload, onerror }));
        });
    }
    globalThis.pdfjsLib!.GlobalWorkerOptions.workerSrc = `${PAGES_PATH}${PDF_WORKER_NAME}.js`;
    const options = createPdfOptions(location.origin + PAGES_PATH);
    return globalThis.pdfjsLib!.getDocument({ ...options, url, password }).promise;
}

/** Stands in for react-native-pdf: pdf.js draws the pages, in the image pager's layouts. */
function PreviewPdfPageView(props: PdfPageViewProps) {
    const { uri, password } = props;
    const [pdf, setPdf] = useState<PdfJs.PDFDocumentProxy | null>(null);
    const { aspectRatios, recordAspectRatio } = useAspectRatios();
    const reportLoad = useEffectEvent(props.onLoad);
    const reportError = useEffectEvent(props.onError);

    useEffect(() => {
        const opening = openPdf(uri, password);
        opening.then(
            (openedPdf) => {
                setPdf(openedPdf);
                reportLoad();
            },
            (error: Error) => {
                const code =
                    error.name === 'PasswordException' ? 'passwordRequired' : 'fileDamaged';
                reportError(new AppError(code, error.message));
            },
        );
        return () =>
            void opening.then(
                (openedPdf) => openedPdf.destroy(),
                () => {},
            );
    }, [uri, password]);

    if (!pdf) return <LoadingState />;
    const viewportProps = {
        ...props,
        aspectRatios,
        renderPage: (pageIndex: number) => (
            <PdfCanvasPage
                pdf={pdf}
                pageIndex={pageIndex}
                onLoad={recordAspectRatio}
                onLinkPress={props.onLinkPress}
            />
        ),
    };
    return props.layout === 'paged' ? (
        <PagedViewport
            {...viewportProps}
            spreads={buildSpreads(pdf.numPages, false, {})}
            isRightToLeft={false}
        />
    ) : (
        <ScrollingViewport {...viewportProps} pageCount={pdf.numPages} gap={PAGE_GAP} />
    );
}

export function createPreviewPdfServices(): PdfServices {
    return { PdfPageView: PreviewPdfPageView };
}
