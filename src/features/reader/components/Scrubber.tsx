import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { ThemedSlider } from '@/components/ThemedSlider';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { Locator } from '@/domain/locator';
import {
    calculateBookProgressPct,
    findBookLocator,
    hasFixedPages,
    isProgressExact,
    type BookWithContent,
} from '../bookProgress';
import type { ReaderLocation } from '../bookView';
import { formatPosition } from '../pageLabels';

interface ScrubberProps {
    readonly source: BookWithContent;
    readonly location: ReaderLocation;
    readonly isRtl: boolean;
    onJump(locator: Locator): void;
}

/** A text page's number is known only once it is shown, so a drag names it by its percentage. */
function previewLocation(source: BookWithContent, progressPct: number) {
    const locator = findBookLocator(source, progressPct);
    return {
        locator,
        isAtEnd: progressPct === 100,
        pageNumber: hasFixedPages(source) ? locator.chapterIndex + 1 : null,
        pageCount: source.content.chapterCount,
    };
}

export function Scrubber({ source, location, isRtl, onJump }: ScrubberProps) {
    const { t } = useTranslation('reader');
    const [draggedPct, setDraggedPct] = useState<number | null>(null);
    const shownLocation = draggedPct === null ? location : previewLocation(source, draggedPct);
    const positionText = formatPosition(source, shownLocation);
    return (
        <Box paddingHorizontal="l">
            <Box flexDirection="row" gap="m">
                <Text
                    variant="caption"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={{ flex: 1 }}
                >
                    {findChapterLabel(source.content, shownLocation.locator)}
                </Text>
                <Text variant="caption" maxFontSizeMultiplier={1.2}>
                    {positionText}
                </Text>
            </Box>
            <ThemedSlider
                accessibilityLabel={t('scrubber')}
                valueText={positionText}
                disabled={!isProgressExact(source)}
                inverted={isRtl}
                value={calculateBookProgressPct(source, location.locator, location.isAtEnd)}
                minimumValue={0}
                maximumValue={100}
                step={0.1}
                onSlidingStart={setDraggedPct}
                // A screen reader changes the value without a drag.
                onValueChange={(progressPct) =>
                    draggedPct === null
                        ? onJump(findBookLocator(source, progressPct))
                        : setDraggedPct(progressPct)
                }
                onSlidingComplete={(progressPct) => {
                    setDraggedPct(null);
                    onJump(findBookLocator(source, progressPct));
                }}
            />
        </Box>
    );
}
