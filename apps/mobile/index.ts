import "./src/lib/polyfills";
import "expo-router/entry";
import { defineBackgroundJobs } from "./src/jobs/background";

defineBackgroundJobs();
