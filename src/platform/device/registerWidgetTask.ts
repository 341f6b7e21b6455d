export function registerWidgetTask(): void {}
