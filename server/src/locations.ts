import { fileURLToPath } from "node:url";

// The packaged backend is bundled into server/dist, so these paths hold there as they do from server/src.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const CONTRACT_FILE = fromRoot("packages/contract/openapi.yaml");
export const WEB_BUILD = fromRoot("apps/mobile/dist/web");
/** The number in its name goes up whenever its contents change. */
export const ATLAS_FILE = fromRoot("server/.cache/atlas-1.sqlite");
