import "./src/lib/polyfills";
import "expo-router/entry";
