import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import { importSampleBooks } from '../samples/importSampleBooks';
import { previewControls } from './controls';
import { PREVIEW_READY_EVENT } from './DeviceFrame';

/** Publishes the running app to the device panel and the tests, and adds the sample books. */
export function PreviewTools({ shouldImportSamples }: { readonly shouldImportSamples: boolean }) {
    const runtime = useRuntime();
    const navigation = useNavigation();
    useEffect(() => {
        window.inkleafPreview = {
            controls: previewControls,
            runtime,
            navigate: (screenName, params) =>
                navigation.dispatch(CommonActions.navigate(screenName, params)),
        };
        window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
        if (shouldImportSamples) void importSampleBooks(runtime);
    }, [runtime, navigation, shouldImportSamples]);
    return null;
}
