import { readFileSync } from "node:fs";
import openapiTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { expect, test } from "vitest";

test("the types are those of openapi.yaml; `pnpm --filter @allergy-diary/contract generate` renews them", async () => {
  const types = await openapiTypes(new URL("../openapi.yaml", import.meta.url), { defaultNonNullable: false });
  expect(readFileSync(new URL("../src/generated.ts", import.meta.url), "utf8")).toBe(COMMENT_HEADER + astToString(types));
});
