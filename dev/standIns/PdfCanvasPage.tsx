import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type CSSProperties } from 'react';

/** Leaves room for zooming. Much more would alias when the browser scales the canvas down. */
const OVERSAMPLING = 2;
const CANVAS_STYLE = { width: '100%', height: '100%', background: '#fff' } as const;

interface PageLink {
    readonly url: string;
    readonly style: CSSProperties;
}

interface PdfCanvasPageProps {
    readonly pdf: PDFDocumentProxy;
    readonly pageIndex: number;
    onLoad(pageIndex: number, aspectRatio: number): void;
    onLinkPress(url: string): void;
}

/** One page drawn by pdf.js, with a button over each web link. */
export function PdfCanvasPage({ pdf, pageIndex, onLoad, onLinkPress }: PdfCanvasPageProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const [links, setLinks] = useState<readonly PageLink[]>([]);

    useEffect(() => {
        async function drawPage(canvas: HTMLCanvasElement): Promise<void> {
            const page = await pdf.getPage(pageIndex + 1);
            const pixelWidth = OVERSAMPLING * devicePixelRatio * canvas.clientWidth;
            const scale = pixelWidth / page.getViewport({ scale: 1 }).width;
            const viewport = page.getViewport({ scale });
            canvas.width = viewport.width;
            canvas.height = viewport.height;
            onLoad(pageIndex, viewport.width / viewport.height);
            await page.render({ canvas, viewport }).promise;

            const annotations: { url?: string; rect: number[] }[] = await page.getAnnotations();
            setLinks(
                annotations.flatMap(({ url, rect }) => {
                    const [left, bottom, right, top] = viewport.convertToViewportRectangle(rect);
                    const style = {
                        left: `${(100 * left) / viewport.width}%`,
                        top: `${(100 * top) / viewport.height}%`,
                        width: `${(100 * (right - left)) / viewport.width}%`,
                        height: `${(100 * (bottom - top)) / viewport.height}%`,
                    };
                    return url ? { url, style } : [];
                }),
            );
        }
        // Like the phones' viewers, this leaves a page that it cannot draw blank.
        drawPage(canvasRef.current!).catch(console.warn);
    }, [pdf, pageIndex, onLoad]);

    return (
        <>
            <canvas
                ref={canvasRef}
                role="img"
                aria-label={`Page ${pageIndex + 1}`}
                style={CANVAS_STYLE}
            />
            {links.map(({ url, style }, index) => (
                <button
                    key={index}
                    aria-label={url}
                    style={{ ...style, position: 'absolute', opacity: 0, cursor: 'pointer' }}
                    // Keeps the press from the page's own tap gesture.
                    onPointerDownCapture={(event) => event.stopPropagation()}
                    onClick={() => onLinkPress(url)}
                />
            ))}
        </>
    );
}
