import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

// Before Android 13 the only means is FLAG_SECURE, which also blocks screenshots.
const KOTLIN = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)
    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)`;

/** Android takes its picture for the app switcher before JavaScript can draw a cover, so the activity opts out. */
const withBlankRecents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: "blank-recents",
      comment: "    //",
    }).contents;
    return mod;
  });

export default withBlankRecents;
