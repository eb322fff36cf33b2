import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** What the project template and the libraries ask for, and the app does not use. */
const UNUSED = [
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-notifications brings push, the install referrer and launcher badges with it.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** expo-notifications links Firebase Messaging on Android, and the doctor's report is drawn in a WebView. */
const VENDOR_SWITCHES = {
  firebase_messaging_auto_init_enabled: "false",
  firebase_analytics_collection_enabled: "false",
  firebase_data_collection_default_enabled: "false",
  "android.webkit.WebView.MetricsOptOut": "true",
  "android.webkit.WebView.EnableSafeBrowsing": "false",
};

const withVendorsSilent: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(VENDOR_SWITCHES))
      addMetaDataItemToMainApplication(application, name, value);
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const withFewestPermissions: ConfigPlugin = (config) =>
  withoutPush(withVendorsSilent(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED)));

export default withFewestPermissions;
