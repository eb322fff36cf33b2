import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages/*,server,tools}/test/**/*.test.js"],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
