// Writes the sample that docs/doctor-export.md shows.
import { dayOf } from "@allergy-diary/domain";
import { PAGE_WIDTH, renderPages, reportOf } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { twoSeasons } from "./two-seasons";

const MARK = `.page::before {
  content: "SAMPLE · MADE FROM A SIMULATED DIARY AND SIMULATED CONDITIONS";
  position: absolute; margin-top: -20px; font-size: 9px; font-weight: 700; letter-spacing: 1px;
}`;

const QUESTION = "This summer was much easier. How long should I stay on the tablet?";

const inDocs = (name: string) => fileURLToPath(new URL(`../../docs/${name}`, import.meta.url));

const diary = twoSeasons();
const report = reportOf(diary, { days: "year", today: dayOf(diary.exportedAt), wholeDiary: true }, false);
if (!report) throw new Error("The simulated diary is empty.");

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: 1100 }, deviceScaleFactor: 1.5 });
await page.setContent(renderPages({ ...report, question: QUESTION, pages: "summary" }, reportWording("en")).html);
await page.addStyleTag({ content: MARK });
await page.pdf({ path: inDocs("doctor-export-sample.pdf"), format: "A4" });
await page
  .locator(".page")
  .first()
  .screenshot({ path: inDocs("doctor-export-sample.png") });
await browser.close();
