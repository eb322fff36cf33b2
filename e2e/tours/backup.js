import { writeBackup } from "@allergy-diary/domain/backup";
import { simulateDiary } from "@allergy-diary/tools/simulation";
import { randomBytes } from "node:crypto";
import { openAsPhone } from "../support/phone-modules.js";
import { fullDiary } from "../support/tour-diary.js";

const backup = simulateDiary({ days: 60, seed: 9, habits: "real" });
const [first, second, ...others] = backup.entries;
const damaged = { ...backup, entries: [{ ...first, severity: 9 }, { ...second, loggedAt: "" }, ...others] };
const locked = await writeBackup(backup, { passphrase: "birch pollen meadow", randomBytes, cost: 1024 });

const toggle =
  (key) =>
  ({ page, words }) =>
    page.getByRole("switch", { name: words[key] }).click();

const choose = (content, shows) =>
  async function ({ app, page, words }) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(words["backup.restore.choose"])]);
    const text = typeof content === "string" ? content : JSON.stringify(content);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
    await page.getByText(words[shows], { exact: true }).first().waitFor();
  };

async function deleteFirstEntry({ app, page, backend, words }) {
  await page.goto(`${backend.url}/log#${first.id}`);
  await app.tap(words["common.actions.delete"]);
  await app.control("button", words["common.actions.undo"]).waitFor();
  await page.goto(`${backend.url}/restore`);
}

async function turnLockOn(fixtures) {
  await openAsPhone(fixtures, "/privacy", { owner: "confirmed" });
  await toggle("privacy.lock.title")(fixtures);
  await fixtures.page.getByRole("switch", { name: fixtures.words["privacy.lock.title"], checked: true }).waitFor();
}

const asPhone = (phone, shows) =>
  async function (fixtures) {
    await openAsPhone(fixtures, "/", phone);
    await fixtures.page.getByText(fixtures.words[shows], { exact: true }).waitFor();
  };

const TRY_AGAIN = "common.actions.tryAgain";

export const tours = {
  backup: {
    diary: (language) => ({ ...backup, profile: fullDiary(language).profile, entries: backup.entries.slice(0, 20) }),
    stops: {
      backup: ["/backup"],
      question: [null, toggle("backup.lock.title"), "backup.create"],
      "not-saved": [null, "backup.saved.no"],
      "delete-all": ["/delete-all"],
      restore: ["/restore"],
      refused: [null, choose("date,severity", "backup.refused.title")],
      locked: ["/restore", choose(locked, "backup.restore.locked")],
      damaged: ["/restore", choose(damaged, "backup.damaged.title")],
      preview: [null, deleteFirstEntry, choose(backup, "backup.changes.deleted")],
      restored: [null, "backup.restore.confirm"],
    },
  },
  "phone-only": {
    diary: fullDiary,
    stops: {
      lock: [null, turnLockOn, asPhone({ owner: "refused" }, "privacy.lock.locked")],
      "key-unavailable": [null, asPhone({ failure: "keyUnavailable" }, "home.failure.title")],
      lasting: [null, TRY_AGAIN, TRY_AGAIN],
      "key-missing": [null, asPhone({ failure: "keyMissing" }, "privacy.recovery.title")],
      "start-again": [null, "privacy.recovery.startAgain"],
    },
  },
};
