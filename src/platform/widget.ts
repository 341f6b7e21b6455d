/** Everything that the widget draws. It runs apart from the app, so its text is already worded. */
export interface WidgetSnapshot {
    /** The link that a tap opens. */
    readonly url: string;
    readonly title: string;
    readonly subtitle: string;
    /** Null when there is no book. */
    readonly progress: { readonly percent: number; readonly text: string } | null;
    /** Relative to the file store. Without it, the widget draws a plain cover. */
    readonly coverPath: string | null;
    readonly plainCover: { readonly color: `#${string}`; readonly initial: string };
}

export interface WidgetServices {
    updateWidget(snapshot: WidgetSnapshot): Promise<void>;
}
