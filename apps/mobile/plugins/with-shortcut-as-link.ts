import { CodeGenerator, type ConfigPlugin, withAppDelegate, withMainActivity } from "expo/config-plugins";

const swift = (link: string) => `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = self.application(application, open: URL(string: "${link}")!, options: [:])
    completionHandler(true)
  }
`;

const kotlin = (link: string) => `  private fun adoptShortcut(launch: android.content.Intent) {
    if (launch.action != "expo.modules.quickactions.SHORTCUT") return
    launch.setAction(android.content.Intent.ACTION_VIEW).setData(android.net.Uri.parse("${link}"))
  }

  override fun onNewIntent(intent: android.content.Intent) {
    adoptShortcut(intent)
    // React Native drops a link that comes before it is ready, and then asks the activity for its intent.
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

// An activity that is recreated, or reopened from the app switcher, is handed the intent that it has already had.
const KOTLIN_ON_CREATE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.setData(null) else adoptShortcut(intent)`;

const insertBefore = (src: string, anchor: RegExp, tag: string, newSrc: string) =>
  CodeGenerator.mergeContents({ src, newSrc, anchor, offset: 0, tag, comment: "  //" }).contents;

/**
 * Turns the icon's one shortcut into a link, which the router receives however the app was started. expo-quick-actions
 * loses a shortcut on a cold start under iOS's scenes, and on Android when JavaScript has outlived the activity.
 */
const withShortcutAsLink: ConfigPlugin<{ link: string }> = (config, { link }) => {
  const withIos = withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertBefore(mod.modResults.contents, /\/\/ Linking API/, "shortcut", swift(link));
    return mod;
  });
  return withMainActivity(withIos, (mod) => {
    const withMethods = insertBefore(mod.modResults.contents, /override fun onCreate\(/, "shortcut-link", kotlin(link));
    mod.modResults.contents = insertBefore(withMethods, /super\.onCreate\(/, "shortcut-start", KOTLIN_ON_CREATE);
    return mod;
  });
};

export default withShortcutAsLink;
