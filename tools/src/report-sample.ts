// Writes the sample that docs/doctor-export.md shows.
import { analyse } from "@allergy-diary/domain/analysis";
import { buildReport, PAGE_WIDTH, recentPeriod, renderPages } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { simulateDiary } from "./simulation";

const MARK = `.page::before {
  content: "SAMPLE · MADE FROM A SIMULATED DIARY AND SIMULATED CONDITIONS";
  position: absolute; margin-top: -20px; font-size: 9px; font-weight: 700; letter-spacing: 1px;
}`;

const inDocs = (name: string) => fileURLToPath(new URL(`../../docs/${name}`, import.meta.url));

const today = "2026-07-31";
const diary = simulateDiary({ days: 121, today, seed: 4 });
const period = recentPeriod(diary.entries, today, null);
const report = buildReport(diary, { period, today, withNotes: true, analysis: analyse(diary, today) });
if (!report) throw new Error("The simulated diary is empty.");

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: 1100 }, deviceScaleFactor: 1.5 });
await page.setContent(renderPages(report, reportWording("en")).html);
await page.addStyleTag({ content: MARK });
await page.pdf({ path: inDocs("doctor-export-sample.pdf"), format: "A4" });
await page
  .locator(".page")
  .first()
  .screenshot({ path: inDocs("doctor-export-sample.png") });
await browser.close();
