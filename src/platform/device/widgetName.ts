/** Names the widget both in the native projects and in the calls that update it. */
export const WIDGET_NAME = 'ContinueReading';
