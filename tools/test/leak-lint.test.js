import { ESLint } from "eslint";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";

const eslint = new ESLint({ cwd: fileURLToPath(new URL("../..", import.meta.url)) });

async function isForbidden(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.some(({ ruleId }) => /no-restricted|no-console/.test(ruleId));
}

describe.each([
  "apps/mobile/app/screen.tsx",
  "apps/mobile/src/components/card.tsx",
  "apps/mobile/src/lib/device.web.ts",
  "packages/data/src/api/other.ts",
  "packages/domain/src/rule.ts",
])("lint forbids in %s", (file) => {
  test.each([
    "fetch(url)",
    "globalThis.fetch(url)",
    "new XMLHttpRequest()",
    "new WebSocket(url)",
    "navigator.sendBeacon(url)",
    "File.downloadFileAsync(url)",
    "Location.reverseGeocodeAsync(point)",
    "Notifications.getExpoPushTokenAsync()",
    'import client from "openapi-fetch"',
    "console.log(entry)",
  ])("%s", async (code) => {
    expect(await isForbidden(code, file)).toBe(true);
  });
});

test("lint lets the API client make requests", async () => {
  expect(await isForbidden("fetch(url)", "packages/data/src/api/client.ts")).toBe(false);
});
