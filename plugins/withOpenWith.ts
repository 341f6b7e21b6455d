import type { ConfigPlugin } from 'expo/config-plugins';
import { SUPPORTED_MIME_TYPES, SUPPORTED_TYPES } from './documentTypes';

const OPEN_WITH_INFO_PLIST = {
    // False makes iOS deliver a copy, which the app may move.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: SUPPORTED_TYPES.map(({ name, typeId }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: typeId === 'public.html' ? [typeId, 'public.xhtml'] : [typeId],
    })),
    UTImportedTypeDeclarations: SUPPORTED_TYPES.filter(({ isSystemType }) => !isSystemType).map(
        ({ name, typeId, extensions, mimeTypes }) => ({
            UTTypeIdentifier: typeId,
            UTTypeDescription: name,
            UTTypeConformsTo: ['public.data', 'public.content'],
            UTTypeTagSpecification: {
                'public.filename-extension': extensions,
                'public.mime-type': [...mimeTypes],
            },
        }),
    ),
};

const MIME_TYPE_DATA = SUPPORTED_MIME_TYPES.map((mimeType) => ({ mimeType }));

/** modules/incoming-files reads these intents. */
const INTENT_FILTERS = [
    { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content' }, ...MIME_TYPE_DATA] },
    { action: 'SEND', category: ['DEFAULT'], data: MIME_TYPE_DATA },
    { action: 'SEND_MULTIPLE', category: ['DEFAULT'], data: MIME_TYPE_DATA },
];

/** Lists the app under "Open with", and in Android's share sheet, for every supported format. */
const withOpenWith: ConfigPlugin = (config) => ({
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...OPEN_WITH_INFO_PLIST } },
    android: {
        ...config.android,
        intentFilters: [...(config.android?.intentFilters ?? []), ...INTENT_FILTERS],
    },
});

export default withOpenWith;
