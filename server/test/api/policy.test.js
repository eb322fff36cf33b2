import { LANGUAGES } from "@allergy-diary/domain";
import { policyTexts } from "@allergy-diary/locales/policy";
import { afterAll, beforeAll, expect, test } from "vitest";
import { runningServer } from "./running-server";

let server;
beforeAll(async () => (server = await runningServer({ PUBLISHER: "Example Ltd <privacy@example.org>" })));
afterAll(() => server.close());

test.each(LANGUAGES)("the privacy policy is a page in %s that names its publisher", async (language) => {
  const reply = await server.send(`/privacy-policy?language=${language}`);
  expect(reply.headers.get("content-type")).toBe("text/html; charset=utf-8");
  expect(reply.headers.get("set-cookie")).toBeNull();
  const page = await reply.text();
  expect(page).toContain(`<h1>${policyTexts[language].title}</h1>`);
  expect(page).toContain("Example Ltd &#60;privacy@example.org&#62;");
  expect(page).not.toMatch(/<script|https?:/);
});

test.each(["", "?language=nl", "?language=de&language=fr"])("with %j it is in English", async (query) => {
  expect(await (await server.send(`/privacy-policy${query}`)).text()).toContain("<h1>Privacy policy</h1>");
});
