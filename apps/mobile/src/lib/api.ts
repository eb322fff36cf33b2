import { createApiClient } from "@allergy-diary/data/api";
import { backend } from "./backend-address";
import { logRequest } from "./request-log";

export const api = createApiClient({ ...backend, onRequest: logRequest });
