import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";
import { tapTwice } from "../support/tap-twice.js";

const diary = simulateDiary({ days: 120, habits: "real" });

async function download(page, app, button) {
  const [file] = await Promise.all([page.waitForEvent("download"), app.tap(button)]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

test("two taps from History print its period, and the report's code loads only then", async ({ page, app }) => {
  const printed = [];
  await page.exposeFunction("recordPrint", (job) => printed.push(job));
  await page.addInitScript(() => {
    window.print = () => {
      top.recordPrint({ name: top.document.title, text: document.body.innerText });
      dispatchEvent(new Event("afterprint"));
    };
  });
  const scripts = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text().catch(() => "")));
  const hasReportCode = async () => (await Promise.all(scripts)).some((code) => code.includes("Stated sensitivities"));

  await app.open("/history", { diary });
  await app.tap("90 days", "radio");
  expect(await hasReportCode()).toBe(false);
  const title = await page.title();

  await app.tap("Export for doctor");
  await app.tap("Share PDF");
  await expect.poll(() => printed).toHaveLength(1);
  const days = diary.entries.filter(({ loggedAt }) => loggedAt >= "2026-04-03").length;
  expect(printed[0].name).toBe("allergy-report_2026-04-03_2026-07-01");
  expect(printed[0].text).toContain(`Days logged: ${days} of 90`);
  expect(await hasReportCode()).toBe(true);
  await expect(page).toHaveTitle(title);
  await expect(page.locator("body > iframe")).toHaveCount(0);
});

test("the preview follows the options, and markup in a note stays text", async ({ page, app }) => {
  const note = '<img src="/stolen"><b>bold</b>';
  await app.open("/export", { diary: { entries: [sampleEntry("2026-06-30T08:00:00+02:00", 2, { note })] } });
  const preview = page.frameLocator("iframe");
  await expect(preview.locator("h1")).toHaveText("Allergy symptom report");
  await app.tap("Report language, English");
  await app.tap("Русский", "radio");
  await expect(preview.locator("h1")).toHaveText("Отчёт о симптомах аллергии");

  await app.tap("With entries", "radio");
  await app.tap("See all");
  await expect(preview.locator(".page")).toHaveCount(2);
  await expect(preview.getByText(note)).toHaveCount(0);
  await app.tap("Options");
  await app.tap("Include notes", "switch");
  await app.tap("See all");
  await expect(preview.getByText(note)).toHaveCount(1);
  await expect(preview.locator("img")).toHaveCount(0);
});

test("the preview follows the question and a tag left out, and page one alone is one page", async ({ page, app }) => {
  await app.open("/export?period=all", { diary });
  const preview = page.frameLocator("iframe").locator("body");
  await expect(preview).toContainText("Days answered");
  await app.tap("Tags: 5 of 5");
  await app.tap("Cat", "checkbox");
  await expect(preview).not.toContainText("Days answered");
  await app.tap("Add a question");
  await page.keyboard.type("Could it be the <b>dog?");
  await expect(preview).toContainText("Could it be the <b>dog?");
  await app.tap("With entries", "radio");
  await app.tap("See all");
  await expect(preview).toContainText("Entries (");
  await expect(preview).not.toContainText("Cat");

  await app.tap("Options");
  await app.tap("One page", "radio");
  await app.tap("See all");
  await expect(preview.locator(".page")).toHaveCount(1);
});

test("Share tapped twice shares once", async ({ page, app }) => {
  const downloads = [];
  page.on("download", (file) => downloads.push(file));
  await app.open("/export", { diary });
  await app.tap("CSV", "radio");
  await expect(app.control("button", "Share CSV")).toBeEnabled();
  await tapTwice(page, app.control("button", "Share CSV"), 500);
  expect(downloads).toHaveLength(1);
});

test("a CSV between two dates downloads while offline", async ({ page, context, app }) => {
  await app.open("/export", { diary });
  await expect(app.control("button", "Share PDF")).toBeEnabled();
  await context.setOffline(true);
  await app.tap("Choose dates", "radio");
  await page.getByLabel("From", { exact: true }).fill("2026-05-01");
  await page.getByLabel("To", { exact: true }).fill("2026-05-31");
  await app.tap("CSV", "radio");
  const { name, text } = await download(page, app, "Share CSV");
  expect(name).toBe("allergy-report_2026-05-01_2026-05-31.csv");
  const [, ...rows] = text.trimEnd().split("\r\n");
  const inMay = diary.entries.map(({ loggedAt }) => loggedAt.slice(0, 10)).filter((day) => day.startsWith("2026-05"));
  expect(rows.map((row) => row.slice(0, 10))).toEqual(inMay);
});

test.describe("in Los Angeles, with a German region", () => {
  test.use({ timezoneId: "America/Los_Angeles", locale: "de-DE" });

  test("an entry from Singapore keeps its day, in a CSV with semicolons", async ({ page, app }) => {
    const entries = [sampleEntry("2026-07-01T00:30:00+08:00", 2)];
    await app.open("/export?period=7", { diary: { entries }, now: "2026-06-30T18:00:00-07:00" });
    await app.tap("CSV", "radio");
    const { text } = await download(page, app, "Share CSV");
    expect(text).toMatch(/^\ufeffDate;Time;.*\r\n2026-07-01;00:30;UTC\+08:00;/);
  });
});

test("every format's preview is accessible", async ({ page, app }) => {
  await app.open("/export", { diary });
  await app.tap("Choose dates", "radio");
  for (const format of ["PDF", "Text", "CSV"]) {
    await app.tap(format, "radio");
    await expect(app.control("button", /^Share/)).toBeEnabled();
    await expectAccessible(page);
    if (format === "Text") continue;
    await app.tap("See all");
    await expectAccessible(page);
    await app.tap("Options");
  }
});

test("sharing stays in reach on a small phone with large Russian text", async ({ page, app }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await doubleTextSize(page);
  await app.open("/export", { diary: { ...diary, profile: sampleProfile({ language: "ru" }) } });
  await app.tap("Текст", "radio");
  await expect(app.control("button", "Отправить текст")).toBeInViewport({ ratio: 1 });
});
