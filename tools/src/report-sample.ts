// Writes the sample that docs/doctor-export.md shows.
import { PAGE_WIDTH, renderPages, reportOf } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { simulateDiary } from "./simulation";

const MARK = `.page::before {
  content: "SAMPLE · MADE FROM A SIMULATED DIARY AND SIMULATED CONDITIONS";
  position: absolute; margin-top: -20px; font-size: 9px; font-weight: 700; letter-spacing: 1px;
}`;

const QUESTION = "The tablets do not get me through June. What else could I try before next year’s season?";

const inDocs = (name: string) => fileURLToPath(new URL(`../../docs/${name}`, import.meta.url));

const today = "2026-07-31";
const diary = simulateDiary({ days: 486, today, seed: 4, habits: "real" });
const report = reportOf(diary, { days: { from: "2026-04-01", to: today }, today }, true);
if (!report) throw new Error("The simulated diary is empty.");

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: 1100 }, deviceScaleFactor: 1.5 });
await page.setContent(renderPages({ ...report, question: QUESTION }, reportWording("en")).html);
await page.addStyleTag({ content: MARK });
await page.pdf({ path: inDocs("doctor-export-sample.pdf"), format: "A4" });
await page
  .locator(".page")
  .first()
  .screenshot({ path: inDocs("doctor-export-sample.png") });
await browser.close();
