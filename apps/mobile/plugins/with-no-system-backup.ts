import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

const RULES_NAME = "no_data_extraction";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const DEVICE_DOMAINS = ["device_root", "device_file", "device_database", "device_sharedpref"];

const exclusions = [...DOMAINS, ...DEVICE_DOMAINS].map((domain) => `    <exclude domain="${domain}" path="." />`);
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${["cloud-backup", "device-transfer"].flatMap((route) => [`  <${route}>`, ...exclusions, `  </${route}>`]).join("\n")}
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

/** From Android 12, `allowBackup` no longer stops a transfer to a new phone: that takes extraction rules. */
const withNoSystemBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:allowBackup": "false",
      "android:fullBackupContent": "false",
      "android:dataExtractionRules": `@xml/${RULES_NAME}`,
    });
    return mod;
  });

export default withNoSystemBackup;
