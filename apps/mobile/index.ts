import "./src/lib/polyfills";
import "expo-router/entry";
import { defineBackgroundTask } from "./src/lib/background-task";

defineBackgroundTask();
