import type { Control } from './controls';

const CONTROL_IDS_BY_SECTION: Readonly<Record<string, readonly string[]>> = {
    System: ['offline', 'locked', 'crashWebViews'],
    Sharing: ['shareFile', 'systemOutput'],
    Widget: ['widget', 'openLink'],
    Listening: [
        'voices',
        'spokenText',
        'finishSentence',
        'lockScreen',
        'lockScreenToggle',
        'phoneCall',
    ],
    Sync: ['cloudAccount', 'cloudMode', 'cloudLatency', 'cloudContents', 'readOnOtherDevice'],
    'Mock archive': ['archiveRevision'],
};

export interface PanelSection {
    readonly title: string;
    readonly controls: readonly Control[];
}

/** A control that no section lists goes under "Other". Empty sections are omitted. */
export function groupControls(controls: readonly Control[]): PanelSection[] {
    const listedIds = Object.values(CONTROL_IDS_BY_SECTION).flat();
    const otherIds = controls.map(({ id }) => id).filter((id) => !listedIds.includes(id));
    return Object.entries({ ...CONTROL_IDS_BY_SECTION, Other: otherIds })
        .map(([title, ids]) => ({
            title,
            controls: ids.flatMap((id) => controls.filter((control) => control.id === id)),
        }))
        .filter((section) => section.controls.length > 0);
}
