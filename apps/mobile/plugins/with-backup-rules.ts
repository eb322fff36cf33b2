import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** Once a rule includes something, Android leaves out all else. The name is that in src/lib/copy-storage.ts. */
const ONLY_THE_COPY = '<include domain="file" path="allergy-diary-copy.json" />';

const RULES = {
  // Up to Android 11.
  backup_content: `<full-backup-content>
  ${ONLY_THE_COPY}
</full-backup-content>`,
  data_extraction: `<data-extraction-rules>
  <cloud-backup>
    ${ONLY_THE_COPY}
  </cloud-backup>
  <device-transfer>
    ${ONLY_THE_COPY}
  </device-transfer>
</data-extraction-rules>`,
};

const withRulesFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES))
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      return mod;
    },
  ]);

/** The system's backup and transfer carry the locked copy, if the person keeps one, and nothing else. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:allowBackup": "true",
      "android:fullBackupContent": "@xml/backup_content",
      "android:dataExtractionRules": "@xml/data_extraction",
    });
    return mod;
  });

export default withBackupRules;
