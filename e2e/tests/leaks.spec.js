import { EXACT_FIX, leaksIn, markedDiary, MARKER, screenPaths } from "@allergy-diary/tools/leaks";
import { fileURLToPath } from "node:url";
import { expect, test } from "../support/fixtures.js";

const SCREENS = screenPaths(fileURLToPath(new URL("../../apps/mobile/app", import.meta.url)));

test.use({ permissions: ["geolocation", "notifications"], geolocation: EXACT_FIX });

/** Each tour starts on Home and uses a feature as a person would. A new screen fails the test until a tour opens it. */
const toursOf = (app, page) => ({
  async logging() {
    await app.tap("Log now");
    await app.tap(/^Severity 4/, "radio");
    await page.getByLabel("Note (optional)").fill(`${MARKER} typed`);
    await app.tap("Save");
    await page.getByText("Entry saved").waitFor();
  },
  async catchingUp() {
    await app
      .control("group", /7 days|seven days/i)
      .getByRole("button")
      .first()
      .click();
    await page.getByRole("dialog").waitFor();
  },
  async cold() {
    await app.tap(/^Wed: 4 of 5/);
    await app.control("group", "Cold or flu?").getByLabel("Yes").click();
    for (const name of ["More days", "Mark as a cold or flu"]) await app.tap(name);
    await page.getByRole("alert").waitFor();
  },
  async treatments() {
    for (const name of ["Settings", "Treatments", new RegExp(`^${MARKER}-Cetirizine`)]) await app.tap(name);
    await expect(page.getByRole("textbox")).toHaveValue(`${MARKER}-Cetirizine`);
    await app.tap(/^Every day/, "switch");
    for (const name of ["Save", "Add a remedy"]) await app.tap(name);
    await page.getByLabel("What did you start?").fill(`${MARKER} rinse`);
    await app.tap("Save");
    await page.getByText(`${MARKER} rinse`).waitFor();
  },
  async suspects() {
    for (const name of ["Settings", /^Test a suspect/]) await app.tap(name);
    await page.getByRole("dialog").waitFor();
  },
  async history() {
    await app.tap("History");
    await app
      .control("button", /^Today, Severity 4/)
      .first()
      .click();
    await app.control("dialog", "Edit entry").waitFor();
    await page.reload();
    await expect(app.control("radio", /^Severity 4/)).toBeChecked();
    await app.tap("Close");
    await app.tap("History");
    await app.tap("Export for doctor");
    await page.frameLocator("iframe").locator("h1").waitFor();
    await app.tap("CSV", "radio");
    await Promise.all([page.waitForEvent("download"), app.tap("Share CSV")]);
  },
  async insights() {
    await app.tap("Insights");
    await app
      .control("button", new RegExp(`${MARKER}-Cat`))
      .first()
      .click();
    await page.getByRole("dialog").waitFor();
    for (const name of ["Close", /^Your (season|year): /]) await app.tap(name);
    await app.control("dialog", /^Your (season|year)/).waitFor();
  },
  async map() {
    await Promise.all([page.waitForResponse(/\/cells/), app.tap("Map")]);
    await app.tap("Go to my location");
    await app.control("button", /^Centre: .*Near Berlin/).waitFor();
    await app.control("img", /^Map/).click();
  },
  async places() {
    await app.tap("Places");
    await app.control("textbox", "Search for a town").fill("Lisbon");
    await app.tap(/^Lisbon/);
    await app.tap("Save place");
    await app.tap("Back");
    await app.control("textbox", "Search for a town").fill("");
    await app.tap("Compare");
    await app.control("img", /^January: Paris/).waitFor();
  },
  async settings() {
    await app.tap("Settings");
    for (const row of [/^Privacy/, "Restore a backup", "Import a CSV diary", "Recent problems", "Data credits"]) {
      await app.tap(row);
      await app.tap("Back");
    }
    await app.tap("Disclaimer", "link");
    await app.tap("Back");
    await app.tap(/^Back up/);
    await app.tap(/^Lock with a passphrase/, "switch");
    await Promise.all([page.waitForEvent("download"), app.tap("Save backup file")]);
    await app.tap("Yes, it is saved");
    await app.tap("Trigger tags");
    await app.tap(new RegExp(`^${MARKER}-Cat`));
  },
  automaticCopy: () => page.goto(new URL("/automatic-copy", page.url()).href),
  async moving() {
    await app.tap("Settings");
    await app.tap(/^Home place/);
    await app.tap("Use my location");
    await app.tap(/^I have moved/);
    await app.control("button", /^Home place, Berlin/).waitFor();
  },
  async leaving() {
    await app.tap("Settings");
    await app.tap("Delete all data");
    await app.tap("Delete everything");
    await app.tap("I understand and accept");
  },
});

test("no screen sends a marker, an id or an exact coordinate, or talks to another host", async ({
  app,
  page,
  context,
  backend,
}) => {
  test.slow();
  const [traffic, sockets, logs, visited] = [[], [], [], new Set()];
  context.on("request", (request) => /^https?:/.test(request.url()) && traffic.push(request));
  page.on("websocket", (socket) => sockets.push(socket.url()));
  page.on("console", (message) => logs.push(message.text()));
  page.on("framenavigated", (frame) => frame === page.mainFrame() && visited.add(frame.url()));

  await app.open("/", { diary: markedDiary() });
  const briefs = () => backend.requests.filter(({ path }) => path === "/briefs");
  await expect.poll(briefs).toMatchObject([{ status: 200 }, { status: 200 }]);
  for (const [name, tour] of Object.entries(toursOf(app, page))) {
    await test.step(name, tour);
    await page.reload();
    await page.goto(backend.url);
  }

  const addresses = [...visited].map((url) => new URL(url));
  expect(
    SCREENS.filter((path) => !addresses.some(({ pathname }) => pathname === path)),
    "screens that no tour opens",
  ).toEqual([]);
  // These stay in the browser's history after Delete all.
  const telling = /Lisbon|Paris|Berlin|providerId|worse-|better-|\d\.\d/i;
  expect(addresses.map(({ search, hash }) => search + hash).filter((rest) => telling.test(rest))).toEqual([]);
  expect([...new Set(traffic.map((request) => new URL(request.url()).origin)), ...sockets]).toEqual([backend.url]);
  const pageLeaks = traffic.flatMap((request) => leaksIn({ url: request.url(), body: request.postData() }));
  const headerLeaks = backend.requests.flatMap(({ url, headers }) => leaksIn({ url: backend.url + url }, headers));
  expect([...pageLeaks, ...headerLeaks]).toEqual([]);
  expect([...traffic.map((request) => request.headers().referer), ...logs].join()).not.toContain(MARKER);

  // The test has seen all five calls, the fix and the person's own tags go out in their harmless form.
  const calls = new Set(backend.requests.map(({ path }) => path.split("/").at(-1)));
  expect([...calls].sort()).toEqual(["briefs", "cells", "conditions", "search", "season"]);
  expect(backend.requests.filter(({ status }) => status === 400)).toEqual([]);
  expect(backend.requests.map(({ url }) => url).join()).toContain("lat=52.5&lon=13.4");
  expect(JSON.stringify(briefs())).toContain("own:1");
});
