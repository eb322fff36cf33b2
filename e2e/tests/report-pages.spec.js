import { dayOf, DEFAULT_TAGS, LANGUAGES, SENSITIVITIES } from "@allergy-diary/domain";
import { analyse, CONDITION_FACTORS } from "@allergy-diary/domain/analysis";
import { buildReport, recentPeriod, renderReport } from "@allergy-diary/domain/report";
import { simulateDiary } from "@allergy-diary/tools/simulation";
import { expect, test } from "@playwright/test";
import { require as requireTypeScript } from "tsx/cjs/api";

// Playwright's own loader refuses the JSON files that the locales import.
const { reportWording } = requireTypeScript("@allergy-diary/locales/report", import.meta.url);

const NOTES = [
  "W".repeat(280),
  "ЩЖШЮ ".repeat(56),
  "🤧".repeat(280),
  "花粉".repeat(140),
  "Heuschnupfenmedikamentenunverträglichkeit ".repeat(6),
  "line\n".repeat(56),
  "Eyes streaming all afternoon after cutting the lawn; better once I had showered and shut the windows. ".repeat(2),
];

/** As much as every part of the report can hold: all sensitivities and sources, long tags and notes, many findings. */
function crowded(diary) {
  const sources = ["estimate", "forecast", "measured", null];
  const tags = diary.tags.map((tag, n) => ({ ...tag, label: `Großmutters Wellensittich Nr ${n}` }));
  const defaults = DEFAULT_TAGS.map((id) => ({ id, label: id, isDefault: true }));
  const figures = { effect: 1.5, meanWith: 3, meanWithout: 1.5, daysWith: 1234, daysWithout: 2345, evidence: "likely" };
  const findings = [
    { ...figures, kind: "tag", factor: tags[0].label },
    ...CONDITION_FACTORS.slice(4).map((factor) => ({
      ...figures,
      kind: "condition",
      factor,
      estimated: true,
      evidence: "hint",
    })),
  ];
  const span = { from: "2016-09-28", to: "2026-09-28", days: 3579 };
  return {
    ...diary,
    profile: { ...diary.profile, sensitivities: SENSITIVITIES },
    tags: [...tags, ...defaults],
    entries: diary.entries.map((entry, n) =>
      n % 9 > 0 ? entry : { ...entry, note: NOTES[n % NOTES.length], triggerTags: n % 2 ? DEFAULT_TAGS : [tags[0].id] },
    ),
    conditions: diary.conditions
      .map((day, n) => ({
        ...day,
        pollen: { ...day.pollen, mould: 10 },
        source: { pollen: sources[n % 4], weather: sources[n % 4] },
      }))
      .filter((day) => day.source.pollen),
    analysis: {
      unlocked: true,
      span,
      findings: findings.slice(0, 3),
      betterDays: findings.slice(3).map((one) => ({ ...one, effect: -1 })),
    },
  };
}

function htmlOf(diary, language) {
  const today = dayOf(diary.exportedAt);
  const period = recentPeriod(diary.entries, today, null);
  const report = buildReport(diary, {
    period,
    today,
    withNotes: true,
    analysis: diary.analysis ?? analyse(diary, today),
  });
  return renderReport(report, "html", reportWording(language), false);
}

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
      const cell = (text.parentElement.closest("td, th, .tile, section") ?? content).getBoundingClientRect();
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

test.use({ viewport: { width: 900, height: 1100 }, isMobile: false });

for (const language of ["en", "de", "ru"])
  for (const days of [3, 90, 3652])
    test(`the report of ${days} days prints cleanly in ${language}`, async ({ page }) => {
      await expectCleanPages(page, htmlOf(simulateDiary({ days, entries: Math.min(days, 600) }), language));
    });

for (const language of LANGUAGES)
  test(`a crowded report prints cleanly in ${language}`, async ({ page }) => {
    for (const days of [10, 14, 150, 390, 3652]) {
      const diary = simulateDiary({ days, entries: 150, today: "2026-09-28" });
      await test.step(`${days} days`, () => expectCleanPages(page, htmlOf(crowded(diary), language)));
    }
  });
