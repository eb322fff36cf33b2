import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { extends: true, test: { name: "apart", include: ["{packages/*,tools}/test/**/*.test.js"] } },
      // These mock no module and set no time zone, so they can share what a worker has loaded.
      { extends: true, test: { name: "server", include: ["server/test/**/*.test.js"], isolate: false } },
    ],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
