import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { FLOATING_SHADOW, MOTION_DURATION_MS, useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
/** An undimmed sheet changes the screen behind it, so it leaves this much of that screen in view. */
const UNDIMMED_TOP_MARGIN = 136;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetProps {
    readonly isOpen: boolean;
    readonly title: string;
    /** Shown to the right of the title. */
    readonly action?: ReactNode;
    /** Replaces the title row. `title` stays the sheet's accessibility label. */
    readonly header?: ReactNode;
    readonly isDimmed?: boolean;
    /** False where the content has sliders: then only the handle drags the sheet. */
    readonly isContentDraggable?: boolean;
    onClose(): void;
    readonly children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls past the height of the screen. */
export function Sheet(props: SheetProps) {
    return (
        <Overlay
            isOpen={props.isOpen}
            accessibilityLabel={props.title}
            isDimmed={props.isDimmed}
            onClose={props.onClose}
        >
            {() => <SheetPanel {...props} />}
        </Overlay>
    );
}

function SheetPanel({
    isOpen,
    title,
    action,
    header,
    isDimmed = true,
    isContentDraggable = true,
    onClose,
    children,
}: SheetProps) {
    const { colors, spacing } = useAppTheme();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isShortWindow = useIsShortWindow();
    const topMargin = isDimmed || isShortWindow ? spacing.l : UNDIMMED_TOP_MARGIN;
    const sheetRef = useRef<BottomSheet>(null);

    useEffect(() => {
        if (isOpen) sheetRef.current?.expand();
        else sheetRef.current?.close();
    }, [isOpen]);

    return (
        <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableContentPanningGesture={isContentDraggable}
            maxDynamicContentSize={height - insets.top - topMargin}
            animationConfigs={ANIMATION_CONFIG}
            onClose={() => isOpen && onClose()}
            containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
            backgroundStyle={{
                backgroundColor: colors.surface,
                borderColor: colors.track,
                borderWidth: 1,
                borderBottomWidth: 0,
                borderTopLeftRadius: 20,
                borderTopRightRadius: 20,
                borderBottomLeftRadius: 0,
                borderBottomRightRadius: 0,
                boxShadow: FLOATING_SHADOW,
            }}
            handleIndicatorStyle={{ width: 40, backgroundColor: colors.track }}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Box paddingHorizontal="m" style={{ paddingBottom: insets.bottom + spacing.m }}>
                    {header ?? (
                        <Box
                            flexDirection="row"
                            alignItems="center"
                            gap="s"
                            minHeight={44}
                            marginBottom="s"
                        >
                            <Text
                                role="heading"
                                variant="title"
                                numberOfLines={2}
                                style={{ flex: 1 }}
                            >
                                {title}
                            </Text>
                            {action}
                        </Box>
                    )}
                    {children}
                </Box>
            </BottomSheetScrollView>
        </BottomSheet>
    );
}
