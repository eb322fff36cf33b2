import NetInfo from "@react-native-community/netinfo";

// By default NetInfo tests the connection against a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener: (isOnline: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
