import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

// expo-intent-launcher passes on a result's extras, but gives its address only inside `Intent.toString()`.
const PASS_ON_ADDRESS = `  override fun onActivityResult(requestCode: Int, resultCode: Int, data: android.content.Intent?) {
    data?.dataString?.let { data.putExtra("documentUri", it) }
    super.onActivityResult(requestCode, resultCode, data)
  }
`;

// Version 1.1 saved through the folder picker, which kept access to the whole folder.
const RELEASE_FOLDERS = `    for (grant in contentResolver.persistedUriPermissions) {
      val read = if (grant.isReadPermission) android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION else 0
      val write = if (grant.isWritePermission) android.content.Intent.FLAG_GRANT_WRITE_URI_PERMISSION else 0
      runCatching { contentResolver.releasePersistableUriPermission(grant.uri, read or write) }
    }`;

const insert = (src: string, anchor: RegExp, offset: number, tag: string, newSrc: string) =>
  CodeGenerator.mergeContents({ src, newSrc, anchor, offset, tag, comment: "  //" }).contents;

/** Lets "Save backup file" use Android's dialog for one file, and gives up any lasting access at each start. */
const withOneFileAccess: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const withMethod = insert(mod.modResults.contents, /^class MainActivity\b/, 1, "document-address", PASS_ON_ADDRESS);
    mod.modResults.contents = insert(withMethod, /super\.onCreate\(/, 1, "release-folders", RELEASE_FOLDERS);
    return mod;
  });

export default withOneFileAccess;
