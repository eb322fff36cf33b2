import { createApiClient } from "@allergy-diary/data/api";
import { Platform } from "react-native";
import { backend } from "~/lib/backend-address";
import { logNoAnswer, logRequest } from "./request-log";

export const api = createApiClient({
  ...backend,
  cache: Platform.OS === "web" ? "no-store" : undefined,
  onRequest: logRequest,
  onNoAnswer: logNoAnswer,
});
