import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { Locator } from '@/domain/locator';
import type { AnyViewHandle, TextViewProps } from '../bookView';
import { ImagePager } from '../imagePager/ImagePager';
import { PdfView } from '../pdfView/PdfView';
import { TextView } from '../textView/TextView';
import type { ViewKind } from '../viewKind';

interface AnyViewProps extends Omit<TextViewProps, 'ref' | 'initialLocator'> {
    readonly kind: ViewKind;
    readonly viewRef: RefObject<AnyViewHandle | null>;
    readonly locator: Locator;
}

/** Shows the view of `kind`. Key it by `kind`, so that another view opens at the current `locator`. */
export function BookView({ kind, viewRef, locator, ...props }: AnyViewProps) {
    const [initialLocator] = useState(locator);
    const spokenPageIndex = kind === 'pdf' ? props.spokenRange?.start.chapterIndex : undefined;

    // The text view follows speech by itself.
    const showPage = useEffectEvent((chapterIndex: number) => {
        if (chapterIndex !== locator.chapterIndex)
            viewRef.current?.goTo({ chapterIndex, offset: 0 });
    });
    useEffect(() => {
        if (spokenPageIndex !== undefined) showPage(spokenPageIndex);
    }, [spokenPageIndex]);

    const View = { text: TextView, pdf: PdfView, images: ImagePager }[kind];
    return (
        <View
            {...props}
            initialLocator={initialLocator}
            ref={(handle: AnyViewHandle | null) => void (viewRef.current = handle)}
        />
    );
}
