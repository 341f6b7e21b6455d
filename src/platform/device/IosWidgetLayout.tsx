import {
    HStack,
    Image,
    ProgressView,
    Rectangle,
    Spacer,
    Text,
    VStack,
    ZStack,
} from '@expo/ui/swift-ui';
import {
    aspectRatio,
    containerBackground,
    cornerRadius,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    resizable,
    tint,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

/** Stored in UserDefaults, which refuses null, so '' stands for none. The gallery passes no props. */
interface IosWidgetProps {
    readonly url?: string;
    readonly title?: string;
    readonly subtitle?: string;
    readonly progressFraction?: number;
    readonly progressText?: string;
    readonly coverUri?: string;
    readonly coverColor?: string;
    readonly coverInitial?: string;
}

/** Runs in the widget's own JavaScript runtime: it can use only its arguments and @expo/ui. */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment) {
    'widget';
    const colors =
        environment.colorScheme === 'dark'
            ? { surface: '#1C1917', text: '#F5F0E6', secondary: '#A8A29E', accent: '#E0A072' }
            : { surface: '#FAF6EE', text: '#1C1917', secondary: '#57534E', accent: '#9A4A24' };
    const isSmall = environment.widgetFamily === 'systemSmall';
    const coverWidth = isSmall ? 42 : 78;
    const coverModifiers = [
        frame({ width: coverWidth, height: coverWidth * 1.5 }),
        cornerRadius(4),
    ];
    const rootModifiers = [
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(props.url || 'inkleaf://library'),
    ];
    const captionModifiers = [font({ size: 12 }), foregroundStyle(colors.secondary), lineLimit(1)];

    const cover = props.coverUri ? (
        <ZStack modifiers={coverModifiers}>
            <Image
                uiImage={props.coverUri}
                modifiers={[resizable(), aspectRatio({ contentMode: 'fill' })]}
            />
        </ZStack>
    ) : (
        <ZStack modifiers={coverModifiers}>
            <Rectangle modifiers={[foregroundStyle(props.coverColor || '#3F5A52')]} />
            <Text
                modifiers={[
                    font({ size: coverWidth * 0.46, weight: 'semibold', design: 'serif' }),
                    foregroundStyle('#F7F0E1'),
                ]}
            >
                {props.coverInitial || '❦'}
            </Text>
        </ZStack>
    );
    const title = (
        <Text
            modifiers={[
                font({ size: isSmall ? 14 : 19, weight: 'semibold', design: 'serif' }),
                foregroundStyle(colors.text),
                lineLimit(2),
            ]}
        >
            {props.title || 'Open a book'}
        </Text>
    );
    const progressText = <Text modifiers={captionModifiers}>{props.progressText || ''}</Text>;
    const progressBar = props.progressText ? (
        <ProgressView value={props.progressFraction} modifiers={[tint(colors.accent)]} />
    ) : null;

    return isSmall ? (
        <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
            <HStack alignment="top">
                {cover}
                <Spacer />
                {progressText}
            </HStack>
            <Spacer minLength={0} />
            {title}
            {progressBar}
        </VStack>
    ) : (
        <HStack spacing={16} modifiers={rootModifiers}>
            {cover}
            <VStack alignment="leading" spacing={6}>
                {title}
                <Text modifiers={captionModifiers}>{props.subtitle || ''}</Text>
                {progressBar}
                {progressText}
            </VStack>
        </HStack>
    );
}
