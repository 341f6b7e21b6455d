// react-native-android-widget calls these components as plain functions: they can use no hooks.
import { FlexWidget, ImageWidget, TextWidget, type ColorProp } from 'react-native-android-widget';
import { CLOTH_INK_COLOR } from '@/theme/clothColor';
import type { Theme } from '@/theme/theme';
import type { WidgetSnapshot } from '../widget';

const PADDING = 14;
const COVER_GAP = 14;
const BAR_HEIGHT = 4;
/** A lower widget has room for one line of title and none for the subtitle. */
const MIN_TALL_HEIGHT = 130;

interface LayoutProps {
    readonly snapshot: WidgetSnapshot;
    readonly coverUri: `data:image${string}` | null;
    readonly colors: Theme['colors'];
    /** In dp. */
    readonly size: { readonly width: number; readonly height: number };
}

function Cover({ snapshot, coverUri, width }: LayoutProps & { readonly width: number }) {
    const height = Math.round(width * 1.5);
    if (coverUri) {
        return (
            <ImageWidget
                image={coverUri}
                imageWidth={width}
                imageHeight={height}
                radius={4}
                resizeMode="cover"
            />
        );
    }
    const { color, initial } = snapshot.plainCover;
    return (
        <FlexWidget style={{ width, height, padding: 5, borderRadius: 4, backgroundColor: color }}>
            <FlexWidget
                style={{
                    width: 'match_parent',
                    height: 'match_parent',
                    alignItems: 'center',
                    justifyContent: 'center',
                    borderWidth: 1,
                    borderColor: 'rgba(247, 240, 225, 0.4)',
                }}
            >
                <TextWidget
                    text={initial}
                    allowFontScaling={false}
                    style={{ color: CLOTH_INK_COLOR, fontFamily: 'serif', fontSize: width * 0.46 }}
                />
            </FlexWidget>
        </FlexWidget>
    );
}

export function AndroidWidgetLayout(props: LayoutProps) {
    const { url, title, subtitle, progress } = props.snapshot;
    const colors = props.colors as Record<keyof Theme['colors'], ColorProp>;
    const { width, height } = props.size;
    const isTall = height >= MIN_TALL_HEIGHT;
    const coverWidth = Math.round(Math.min((height - 2 * PADDING) / 1.5, width * 0.3));
    const barWidth = width - 2 * PADDING - coverWidth - COVER_GAP;
    const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: url }}
            accessibilityLabel={[title, subtitle, progress?.text].filter(Boolean).join(', ')}
            style={{
                width: 'match_parent',
                height: 'match_parent',
                flexDirection: 'row',
                alignItems: 'center',
                padding: PADDING,
                borderRadius: 20,
                backgroundColor: colors.surface,
            }}
        >
            <Cover {...props} width={coverWidth} />
            <FlexWidget style={{ width: barWidth, marginLeft: COVER_GAP }}>
                <TextWidget
                    text={title}
                    maxLines={isTall ? 2 : 1}
                    truncate="END"
                    style={{
                        color: colors.text,
                        fontFamily: 'serif',
                        fontSize: isTall ? 18 : 16,
                        fontWeight: '600',
                    }}
                />
                {subtitle !== '' && (isTall || !progress) && (
                    <TextWidget
                        text={subtitle}
                        maxLines={1}
                        truncate="END"
                        style={{ color: colors.secondary, fontSize: 13, marginTop: 2 }}
                    />
                )}
                {progress && (
                    <FlexWidget
                        style={{
                            ...barStyle,
                            width: barWidth,
                            marginTop: isTall ? 12 : 6,
                            backgroundColor: colors.track,
                        }}
                    >
                        <FlexWidget
                            style={{
                                ...barStyle,
                                width: Math.max(BAR_HEIGHT, (barWidth * progress.percent) / 100),
                                backgroundColor: colors.accent,
                            }}
                        />
                    </FlexWidget>
                )}
                {progress && (
                    <TextWidget
                        text={progress.text}
                        style={{ color: colors.secondary, fontSize: 12, marginTop: 4 }}
                    />
                )}
            </FlexWidget>
        </FlexWidget>
    );
}
