import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const META_DATA = {
    'android.webkit.WebView.MetricsOptOut': 'true',
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Switches off the requests that Android's web view makes of its own accord. */
const withPrivateWebView: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = getMainApplicationOrThrow(modConfig.modResults);
        for (const [name, value] of Object.entries(META_DATA)) {
            addMetaDataItemToMainApplication(application, name, value);
        }
        return modConfig;
    });

export default withPrivateWebView;
