import { createApiClient } from "@allergy-diary/data/api";
import { backend } from "./backend-address";

export const api = createApiClient({ ...backend, onRequest: () => undefined });
