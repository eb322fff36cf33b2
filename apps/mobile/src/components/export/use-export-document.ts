import { localRead, readDiary } from "@allergy-diary/data";
import { runInSlices, urgentAnalysis } from "@allergy-diary/data/insights";
import { reportQuery } from "@allergy-diary/data/report";
import type { OnProgress, Scope } from "@allergy-diary/domain/report";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { loadWording } from "~/components/importing/load-wording";
import { useAfterPause } from "~/hooks/use-after-pause";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage, useUnits } from "~/hooks/use-formats";
import { canHoldNotes, type ExportChoices, usesWholeDiary } from "./choices";
import { loadDocuments } from "./load-documents";
import { seasonNear } from "./seasons";
import { aheadOfJobs, useSteps } from "./use-steps";

async function loadCode() {
  const [documents, { reportWording }] = await Promise.all([loadDocuments(), loadWording()]);
  return { ...documents, reportWording };
}

const codeQuery = { ...localRead([]), queryKey: ["exportCode"], queryFn: loadCode };

/** Reads as much of the diary as the choices need, and analyses it unless Insights already has. */
function useAnalysed(choices: ExportChoices, ready: boolean) {
  const [db, today] = [useDatabase(), useToday()];
  const { leftOutTags } = choices;
  const period = choices.period === "dates" ? { dates: choices.dates } : choices.period;
  const wholeDiary = usesWholeDiary(choices);
  // Not through its query, which a write can cancel without a word and so leave this one waiting for good.
  const ofInsights = () => urgentAnalysis(db, today);

  async function chosenDays(): Promise<Scope["days"]> {
    if (typeof period !== "object") return period;
    if ("dates" in period) return period.dates;
    const season = seasonNear((await ofInsights()).analysis.seasons, period.season);
    return season ? { from: season.from, to: season.ongoing ? today : season.to } : "year";
  }

  return useQuery({
    ...reportQuery(aheadOfJobs(db), ["analysed", period, wholeDiary, today, leftOutTags], async (sql) => {
      const code = await loadDocuments();
      const scope = { days: await chosenDays(), today, wholeDiary };
      const known = code.usesWholeDiary(scope) && leftOutTags.length === 0 ? await ofInsights() : null;
      const analysis = known?.analysis ?? null;
      const stored = (scope.days === "all" && known?.diary) || (await readDiary(sql, code.daysToRead(scope, analysis)));
      if (!stored) throw new Error("There is no diary to report on");
      // A tag is left out from the tap on, whether or not that could be stored.
      const diary = { ...stored, profile: { ...stored.profile, leftOutTags } };
      const analysed = await runInSlices(sql, code.analyseScope(diary, scope, analysis));
      return { analysed, misdated: scope.days === "all" ? code.countMisdated(diary.entries, today) : 0 };
    }),
    enabled: ready,
    placeholderData: keepPreviousData,
  });
}

/** `document` is undefined until it is `ready` and `reads` have answered, and null when the period has no entry. */
export function useExportDocument(choices: ExportChoices, ready: boolean) {
  const { format, language, pages } = choices;
  const [units, appLanguage, question] = [useUnits(), useLanguage(), useAfterPause(choices.question)];
  const withNotes = choices.withNotes && canHoldNotes(choices);
  const codeRead = useQuery(codeQuery);
  const code = codeRead.data;
  const analysedRead = useAnalysed(choices, ready && Boolean(code));
  const current = analysedRead.isPlaceholderData ? undefined : analysedRead.data;

  const built = useSteps(
    useMemo(
      () => code && current && ((onProgress: OnProgress) => code.buildReport(current.analysed, withNotes, onProgress)),
      [code, current, withNotes],
    ),
  );
  const report = built.read.data;
  const document = useMemo(
    () =>
      report &&
      code?.documentOf(
        { ...report, pages },
        { format, language, appLanguage, units, reportWording: code.reportWording },
      ),
    [code, report, pages, format, language, appLanguage, units],
  );
  const asked = JSON.stringify({ ...choices, question: null });
  const drawn = useSteps(
    useMemo(
      () =>
        document &&
        function* (onProgress: OnProgress) {
          const preview = yield* document.preview(question, false, onProgress);
          return { asked, document, preview, mentions: yield* document.mentions(question) };
        },
      [asked, document, question],
    ),
  );
  // While a question is typed or conditions arrive, the page from before stays. After any other choice, nothing does.
  const shown = document !== null && drawn.latest?.asked === asked ? drawn.latest : undefined;
  return {
    document: document === null ? null : shown?.document,
    preview: shown?.preview,
    mentions: shown?.mentions ?? [],
    tags: analysedRead.data?.analysed.tagsInScope ?? [],
    misdated: current?.misdated ?? 0,
    reads: code ? [analysedRead, built.read, drawn.read] : [codeRead],
    progress: built.progress ?? drawn.progress,
  };
}
