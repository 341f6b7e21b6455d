export type WidgetServices = Record<never, never>;
