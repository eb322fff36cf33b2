import { ensureAtlas } from "../atlas";

await ensureAtlas(console.log);
