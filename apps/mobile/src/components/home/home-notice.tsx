import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useBackupNotice, useCopyAlert } from "~/components/backup/use-backup-notice";
import { useInsightsNotice } from "~/components/insights/use-insights-notice";
import { ClockNotice } from "~/components/shell/clock-notice";
import { useDateNotice } from "~/components/shell/use-date-notice";
import { Notice } from "~/components/ui/notice";
import { useClockDoubt } from "~/hooks/use-clock-doubt";
import { REST_MS } from "~/stores/tap-store";

/** True for a moment after `value` has changed. */
function useHasJustChanged(value: unknown) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}

/**
 * One notice at a time above `children`; the next waits until this one is dealt with. Its coming or going moves every
 * control below, so a tap that was aimed before then lands on glass.
 */
export function UnderNotice({ children }: { children: ReactNode }) {
  const doubt = useClockDoubt();
  const notice = [useDateNotice(), useCopyAlert(), useInsightsNotice(), useBackupNotice()].find(Boolean);
  const hasMoved = useHasJustChanged(doubt ? "clock" : notice?.title);
  return (
    <View className="-mt-2 gap-3">
      {doubt ? <ClockNotice {...doubt} /> : notice && <Notice {...notice} />}
      {children}
      {hasMoved && (
        <View aria-hidden collapsable={false} onStartShouldSetResponder={() => true} className="absolute inset-0" />
      )}
    </View>
  );
}
