export const sync = {
    title: 'Sync',
    groupTitle: 'Sync and backup',
    toggle: 'Cloud sync',
    statusRow: 'Sync status',
    backupRow: 'Backup and restore',
    providers: { icloud: 'iCloud', googleDrive: 'Google Drive' },
    toggleDescription: 'Keep your place, notes and collections in your own {{provider}}',
    noAccountDescription: {
        icloud: 'Sign in to iCloud in your device’s Settings to use sync',
        googleDrive: 'Sync needs a Google account, which this device doesn’t support',
    },
    phases: {
        off: 'Off',
        dataDeleted: 'Off',
        syncing: 'Syncing…',
        idle: 'Up to date',
        waiting: 'Changes waiting',
        offline: 'No connection',
        retrying: 'Trying again',
        paused: 'Sync paused',
    },
    offTitle: 'Sync is off',
    explanations: {
        off: 'Turn it on to carry on reading where you left off on your other devices.',
        dataDeleted:
            'Inkleaf’s data was removed from your {{provider}}. Everything is still on this device. Turn sync on to upload it again.',
        syncing: 'You can keep reading while this finishes.',
        idle: 'Your progress, notes and collections are saved in your {{provider}}.',
        waiting: 'Your latest changes will upload in a moment.',
        offline: 'Your changes are saved here, and will sync when you’re back online.',
        retrying:
            '{{provider}} didn’t answer. Your changes are saved here, and Inkleaf will keep trying.',
        quotaExceeded:
            'Your {{provider}} storage is full. Free some space there. Your changes are kept until then.',
        permissionDenied:
            '{{provider}} refused access. Allow Inkleaf to use it, then turn sync off and on again. Your changes are kept.',
        noAccount:
            'You’re signed out of {{provider}}. Sign in, then turn sync off and on again. Your changes are kept.',
        accountChanged:
            'This device now uses a different {{provider}} account. Nothing is uploaded until you agree.',
        storageFull: 'This device’s storage is full. Free some space to receive changes.',
    },
    lastSynced: 'Last synced',
    never: 'Never',
    today: 'Today, {{time}}',
    dateAndTime: '{{date}}, {{time}}',
    changesWaiting: 'Changes waiting',
    changeCount: '{{count, number}}',
    none: 'None',
    syncNow: 'Sync now',
    scope: {
        title: 'What syncs',
        progress: 'Reading progress',
        marks: 'Highlights, notes and bookmarks',
        library: 'Book details, collections, tags and queue',
        settings: 'Reading settings',
        footer: 'Book files are never uploaded. On another device a book shows “Import file to read” until you add its file there. Inkleaf has no server and can’t see your data.',
    },
    accountChange: {
        title: 'Sync with a different account?',
        message:
            'This library last synced with another {{provider}} account. If you continue, its book list, notes and progress are uploaded to the account you’re using now, and merged with what’s there.',
        confirm: 'Upload and merge',
        decline: 'Turn off sync',
    },
    remotePosition: {
        title: 'You read further on another device',
        location: '{{percent}} · {{chapter}}',
        jump: 'Go there',
        dismiss: 'Stay here',
    },
} as const;
