import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { LoadingState } from '@/components/EmptyState';
import { AppError } from '@/domain/errors';
import { findTapTurn } from '@/features/reader/imagePager/tapZones';
import type { PdfPageViewProps, PdfServices } from '../pdf';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;
const MAX_SCALE = 4;
const PAGE_GAP = 8;
/** Android reports a tap on a link first as a tap, and 10 ms later as a page change. */
const LINK_DETECTION_DELAY_MS = 50;

function convertLoadError({ message }: Error): AppError {
    return new AppError(
        message.startsWith('Password required') ? 'passwordRequired' : 'fileDamaged',
        message,
    );
}

/** Android reloads the document when any native prop changes, so pages change by command. */
function DevicePdfPageView(props: PdfPageViewProps) {
    const { uri, password, layout, size, backgroundColor, pageIndex } = props;
    const isPaged = layout === 'paged';
    const pdfRef = useRef<PdfRef>(null);
    const [initialPageIndex] = useState(pageIndex);
    const [isLoaded, setIsLoaded] = useState(false);
    const shownPageIndexRef = useRef(pageIndex);
    /** While it opens or jumps, iOS reports pages that the user never asked for. */
    const isSeekingRef = useRef(true);
    /** Whether the current touch has followed a link, in which case it is not also a tap. */
    const hasNavigatedRef = useRef(false);

    useEffect(() => {
        if (!isLoaded || pageIndex === shownPageIndexRef.current) return;
        shownPageIndexRef.current = pageIndex;
        isSeekingRef.current = true;
        pdfRef.current?.setPage(pageIndex + 1);
    }, [isLoaded, pageIndex]);

    function handlePageChange(pageNumber: number): void {
        if (pageNumber - 1 === shownPageIndexRef.current) {
            isSeekingRef.current = false;
        } else if (!isSeekingRef.current) {
            hasNavigatedRef.current = true;
            shownPageIndexRef.current = pageNumber - 1;
            props.onPageChange(pageNumber - 1);
        }
    }

    function handleTap(nativeX: number): void {
        if (hasNavigatedRef.current) return;
        const x = Platform.OS === 'android' ? nativeX / PixelRatio.get() : nativeX;
        const turn = isPaged ? findTapTurn(x / size.width, false) : null;
        if (turn) props.onPageChange(shownPageIndexRef.current + (turn === 'next' ? 1 : -1));
        else props.onCenterTap();
    }

    return (
        <View
            onTouchStart={() => {
                isSeekingRef.current = false;
                hasNavigatedRef.current = false;
            }}
        >
            <Pdf
                ref={pdfRef}
                source={{ uri }}
                password={password}
                page={initialPageIndex + 1}
                horizontal={isPaged}
                enablePaging={isPaged}
                fitPolicy={isPaged ? FIT_PAGE : FIT_WIDTH}
                maxScale={MAX_SCALE}
                spacing={PAGE_GAP}
                showsHorizontalScrollIndicator={false}
                showsVerticalScrollIndicator={false}
                style={{ ...size, backgroundColor }}
                renderActivityIndicator={() => <LoadingState />}
                onLoadComplete={() => {
                    setIsLoaded(true);
                    props.onLoad();
                }}
                onPageChanged={handlePageChange}
                onPageSingleTap={(_pageNumber, x) =>
                    setTimeout(() => handleTap(x), LINK_DETECTION_DELAY_MS)
                }
                onPressLink={(url) => {
                    hasNavigatedRef.current = true;
                    props.onLinkPress(url);
                }}
                onError={(error) => props.onError(convertLoadError(error))}
            />
        </View>
    );
}

export function createDevicePdfServices(): PdfServices {
    return { PdfPageView: DevicePdfPageView };
}
