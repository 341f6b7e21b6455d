import { useColorScheme } from 'react-native';
import type { WidgetSnapshot } from '@/platform/widget';
import { CLOTH_INK_COLOR } from '@/theme/clothColor';
import { darkTheme, lightTheme } from '@/theme/theme';

interface WidgetCardProps {
    readonly snapshot: WidgetSnapshot;
    readonly coverUri: string | null;
    onPress(): void;
}

/** The home-screen widget as the device panel draws it. */
export function WidgetCard({ snapshot, coverUri, onPress }: WidgetCardProps) {
    const { title, subtitle, progress, plainCover } = snapshot;
    const { colors } = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    const captionStyle = { color: colors.secondary, fontSize: 12, fontWeight: 400 };
    return (
        <button
            onClick={onPress}
            style={{
                display: 'flex',
                alignItems: 'center',
                gap: 12,
                padding: 12,
                borderRadius: 20,
                background: colors.surface,
                boxShadow: '0 2px 10px rgb(12 10 9 / 22%)',
                textAlign: 'left',
            }}
        >
            <span
                aria-hidden
                style={{
                    flex: '0 0 56px',
                    borderRadius: 4,
                    background: coverUri ? `center / cover url("${coverUri}")` : plainCover.color,
                    color: CLOTH_INK_COLOR,
                    font: '600 26px/84px Georgia, serif',
                    height: 84,
                    textAlign: 'center',
                }}
            >
                {coverUri ? '' : plainCover.initial}
            </span>
            <span style={{ display: 'grid', flex: 1, gap: 4 }}>
                <span style={{ color: colors.text, font: '600 15px/1.25 Georgia, serif' }}>
                    {title}
                </span>
                <span style={captionStyle}>{subtitle}</span>
                {progress && (
                    <>
                        <span
                            style={{
                                height: 4,
                                borderRadius: 2,
                                background: `linear-gradient(to right, ${colors.accent} ${progress.percent}%, ${colors.track} 0)`,
                            }}
                        />
                        <span style={captionStyle}>{progress.text}</span>
                    </>
                )}
            </span>
        </button>
    );
}
