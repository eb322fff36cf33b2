import { RootStack } from "~/components/shell/stacks";
import { keepOfflineCopy } from "~/lib/offline-copy";
import { Providers } from "~/providers";
import "~/styles/global.css";

export { CrashScreen as ErrorBoundary } from "~/components/shell/crash-screen";

keepOfflineCopy();

// A link to a sheet opens it over Home.
export const unstable_settings = { anchor: "(main)" };

export default function RootLayout() {
  return (
    <Providers>
      <RootStack />
    </Providers>
  );
}
