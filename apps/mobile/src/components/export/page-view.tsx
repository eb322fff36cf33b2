import { WebView } from "react-native-webview";
import type { PageViewProps } from "./page-view-props";

/** The engine that prints the PDF also shows it. It runs no script and keeps nothing. */
export function PageView({ html, label, scrolls }: PageViewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      incognito
      cacheEnabled={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      scrollEnabled={scrolls}
      nestedScrollEnabled={scrolls}
    />
  );
}
