import {
  dismissQuestionOffer,
  dismissSeasonNews,
  questionOfferQuery,
  seasonNewsQuery,
  unlockNewsQuery,
} from "@allergy-diary/data/insights";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import type { NoticeProps } from "~/components/ui/notice";
import { showWriteFailure } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { openReportOf } from "./open-report";
import { useOpenSubject } from "./opened-subject";
import { useTagTest } from "./use-tag-test";

/** From the day that Insights unlocks until it is opened. */
function useUnlockNotice(): NoticeProps | null {
  const { t } = useTranslation("insights");
  const { data: isNews } = useQuery(unlockNewsQuery(useDatabase()));
  if (!isNews) return null;
  return { icon: Lightbulb, title: t("notice.title"), onPress: () => router.navigate("/insights") };
}

/** In the weeks around the day that a season is due, and once when one has ended. */
function useSeasonNotice(): NoticeProps | null {
  const { t } = useTranslation("season");
  const [db, formats] = [useDatabase(), useFormats()];
  const { data: news } = useQuery(seasonNewsQuery(db, useToday()));
  if (!news) return null;
  const settle = () => void dismissSeasonNews(db, news).catch(showWriteFailure);
  const shared = { icon: CalendarRange, dismiss: { label: t("notice.dismiss"), onPress: settle } };
  if (news.kind === "coming") {
    const { last } = news.coming;
    const day = formats.day(last.from, "short").replaceAll(" ", "\u00a0");
    const title = t(last.startSeen ? "notice.began" : "notice.loggedFrom", { day });
    return { ...shared, title, detail: t("notice.near"), onPress: () => openReportOf(last) };
  }
  return {
    ...shared,
    title: t(news.season.endSeen ? "notice.ended" : "notice.last"),
    detail: t("notice.summary"),
    onPress() {
      settle();
      router.navigate("/season");
    },
  };
}

/** For a young diary in which no tag was ever tested. */
function useQuestionNotice(): NoticeProps | null {
  const { t } = useTranslation("insights");
  const [db, open] = [useDatabase(), useOpenSubject()];
  const { tagTest, pastTagTests } = useProfile();
  const { suggested } = useTagTest();
  const { data: offer } = useQuery(questionOfferQuery(db));
  if (offer !== "open" || !suggested || tagTest || pastTagTests.length > 0) return null;
  return {
    icon: FlaskConical,
    title: t("offer.title", { tag: suggested.name }),
    detail: t("test.pitch"),
    onPress: () => open("/suspect", suggested.id),
    dismiss: { label: t("offer.dismiss"), onPress: () => void dismissQuestionOffer(db).catch(showWriteFailure) },
  };
}

/** The analysis's news for Home, one piece at a time. */
export const useInsightsNotice = () =>
  [useUnlockNotice(), useSeasonNotice(), useQuestionNotice()].find(Boolean) ?? null;
