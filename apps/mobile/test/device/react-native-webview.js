import { View } from "react-native";

// Jest has no web engine, so tests read the page from the view's `source`.
export const WebView = View;
