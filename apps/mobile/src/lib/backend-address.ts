import Constants from "expo-constants";

const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

/** A development build looks for the backend on the computer that serves its code. metro.config.js refuses a release without an address. */
export const backend = {
  baseUrl:
    process.env.EXPO_PUBLIC_API_URL ??
    (__DEV__ ? `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8787}` : ""),
  requireHttps: !__DEV__,
};
