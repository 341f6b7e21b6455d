import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    type ConfigPlugin,
} from 'expo/config-plugins';
import { STORAGE_DIRECTORIES } from '../src/domain/storagePaths';

// Above 25 MB Android backs up nothing, so only the library and the settings go to the cloud.
const CLOUD_RULES = `
<include domain="file" path="SQLite/library.db" />
<include domain="file" path="SQLite/library.db-wal" />
<include domain="database" path="." />`;

// A transfer between devices has no such limit, and takes the books too.
const TRANSFER_RULES = [STORAGE_DIRECTORIES.pageCache, STORAGE_DIRECTORIES.temporary, 'pages']
    .map((directory) => `\n<exclude domain="file" path="store/${directory}" />`)
    .join('');

/** Android 11 and older read the first, and later versions the second. */
const XML_RESOURCES = {
    backup_rules: `<full-backup-content>${CLOUD_RULES}
</full-backup-content>`,
    data_extraction_rules: `<data-extraction-rules>
<cloud-backup>${CLOUD_RULES}
</cloud-backup>
<device-transfer>${TRANSFER_RULES}
</device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const directory = path.join(platformProjectRoot, 'app/src/main/res/xml');
            mkdirSync(directory, { recursive: true });
            for (const [name, xml] of Object.entries(XML_RESOURCES)) {
                writeFileSync(path.join(directory, `${name}.xml`), `${xml}\n`);
            }
            return modConfig;
        },
    ]);

const withBackupRules: ConfigPlugin = (config) =>
    withAndroidManifest(withRuleFiles(config), (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        Object.assign(application.$, {
            'android:fullBackupContent': '@xml/backup_rules',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
        return modConfig;
    });

export default withBackupRules;
