import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** `file` is the app's document directory, and the path is DOWNLOADS_PATH. Android never backs up caches. */
const EXCLUSION = '<exclude domain="file" path="downloads/" />';

/** Android 11 and older read the first resource, and later versions the second. */
const RESOURCES = {
  backup_rules: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  data_extraction_rules:
    `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup>` +
    `<device-transfer>${EXCLUSION}</device-transfer></data-extraction-rules>`,
};

/** Keeps downloads, which can be fetched again, out of Android backups. */
const withBackupRules: ConfigPlugin = (config) => {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, content] of Object.entries(RESOURCES)) {
        await writeFile(
          path.join(directory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${content}\n`,
        );
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
};

export default withBackupRules;
