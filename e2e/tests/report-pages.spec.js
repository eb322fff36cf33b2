import { dayOf, LANGUAGES } from "@allergy-diary/domain";
import { renderPages, reportOf } from "@allergy-diary/domain/report";
import { simulateDiary } from "@allergy-diary/tools/simulation";
import { twoSeasons } from "@allergy-diary/tools/two-seasons";
import { expect, test } from "@playwright/test";
import { require as requireTypeScript } from "tsx/cjs/api";
import { crowdedReport } from "../support/crowded-report.js";

// Playwright's own loader refuses the JSON files that the locales import.
const { reportWording } = requireTypeScript("@allergy-diary/locales/report", import.meta.url);

const htmlOf = (report, ...style) => renderPages(report, reportWording(...style)).html;

/** Runs in the page. */
function findFaults() {
  const faults = [];
  for (const [index, content] of document.querySelectorAll(".content").entries()) {
    const fault = (text) => faults.push(`page ${index + 1}: ${text}`);
    const frame = content.getBoundingClientRect();
    if (frame.height > parseFloat(getComputedStyle(content).minHeight)) fault(`${frame.height}px is too tall`);

    const boxes = [];
    const texts = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (!text.data.trim()) continue;
      const range = document.createRange();
      range.selectNodeContents(text);
      const cell = (
        text.parentElement.closest("td, th, .line > *, header > *, section") ?? content
      ).getBoundingClientRect();
      for (const box of range.getClientRects()) {
        if (box.right > Math.min(cell.right, frame.right) + 1 || box.left < cell.left - 1 || box.top < cell.top - 4)
          fault(`"${text.data}" leaves its place`);
        boxes.push({ text, box });
      }
    }
    for (const [n, { text, box: a }] of boxes.entries())
      for (const { text: other, box: b } of boxes.slice(n + 1)) {
        const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        if (across > 1 && down > 3 && text !== other) fault(`"${text.data}" overlaps "${other.data}"`);
      }
  }
  return [...new Set(faults)].slice(0, 10);
}

async function expectCleanPages(page, html) {
  await page.emulateMedia({ media: "print" });
  await page.setContent(html);
  expect(await page.evaluate(findFaults)).toEqual([]);

  // A page that spilled over would print as two.
  const planned = await page.locator(".page").count();
  for (const format of ["A4", "Letter"]) {
    const pdf = (await page.pdf({ format })).toString("latin1");
    expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(planned);
  }
}

const medicineNames = ({ treatments: { regular, asNeeded } }) =>
  [...regular, ...asNeeded].flatMap(({ medicine }) => medicine?.name ?? []);

test.use({ viewport: { width: 900, height: 1100 }, isMobile: false });

for (const language of ["en", "de", "ru"])
  for (const days of [3, 90, 3652])
    test(`the report of ${days} days prints cleanly in ${language}`, async ({ page }) => {
      const diary = simulateDiary({ days, entries: Math.min(days, 600), habits: "real" });
      const report = reportOf(diary, { days: "all", today: dayOf(diary.exportedAt) }, true);
      await expectCleanPages(page, htmlOf(report, language));
    });

function twoSeasonsReport() {
  const diary = twoSeasons();
  const report = reportOf(diary, { days: "year", today: dayOf(diary.exportedAt), wholeDiary: true }, false);
  return { ...report, pages: "summary" };
}

test("two seasons print cleanly in every language", async ({ page }) => {
  const report = twoSeasonsReport();
  for (const language of LANGUAGES) await expectCleanPages(page, htmlOf(report, language));
});

test("two pairs of seasons, with every row, leave a crowded page one whole", async ({ page }) => {
  const report = crowdedReport(390);
  const [pair] = report.comparisons;
  const [known] = report.conditions.values();
  const everyDay = report.days.map(({ day }) => day).concat(pair.earlier.days.map(({ day }) => day));
  const conditions = new Map(
    everyDay.map((day) => [day, { ...known, date: day, source: { pollen: "measured", weather: "measured" } }]),
  );
  for (const language of ["de", "ru"])
    await expectCleanPages(
      page,
      htmlOf({ ...report, conditions, comparisons: [pair, pair], pages: "summary" }, language),
    );
});

test("a phone whose own font is wider keeps its pages", async ({ page }) => {
  const crowded = crowdedReport(150);
  for (const report of [twoSeasonsReport(), { ...crowded, entries: crowded.entries.slice(-60) }])
    await expectCleanPages(page, htmlOf(report, "en").replace("Helvetica,", 'Verdana, "DejaVu Sans", Helvetica,'));
});

for (const language of LANGUAGES)
  test(`a crowded report prints cleanly in ${language}, with eight medicines on page one`, async ({ page }) => {
    for (const days of [10, 14, 150, 390, 3652])
      await test.step(`${days} days`, async () => {
        const report = crowdedReport(days);
        // The widest dates and times, and a few entries: the lists' pages are all alike.
        const locale = language === "en" ? "en-US" : `${language}-u-hc-h12`;
        await expectCleanPages(page, htmlOf({ ...report, entries: report.entries.slice(-60) }, language, locale, "us"));
        const first = await page.locator(".page").first().textContent();
        expect(new Set(medicineNames(report)).size).toBe(8);
        for (const name of medicineNames(report)) expect(first).toContain(name);
      });
  });

test("thirty medicines and twelve remedies run on to the next pages, and page one alone stays one page", async ({
  page,
}) => {
  const report = crowdedReport(60, { medicines: 30, remedies: 12 });
  await expectCleanPages(page, htmlOf(report, "ru"));
  const summary = (await page.locator(".page").allTextContents()).join().split("Записи (")[0];
  const names = [...medicineNames(report), ...report.treatments.regular.map(({ name }) => name)];
  expect(new Set(names).size).toBe(42);
  for (const name of names) expect(summary).toContain(name);
  expect(await page.locator(".page").first().textContent()).toMatch(/Ингалятор от приступа: .*Курсов гормонов: /);

  await expectCleanPages(page, htmlOf({ ...report, pages: "first" }, "ru"));
  await expect(page.locator(".page")).toHaveCount(1);
});
