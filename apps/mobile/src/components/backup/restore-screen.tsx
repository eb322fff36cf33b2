import { previewRestore, restoreBackup } from "@allergy-diary/data/backup";
import { router } from "expo-router";
import { useState } from "react";
import { useDatabase } from "~/hooks/use-database";
import { useProfileIfAny } from "~/hooks/use-profile";
import { goBack } from "~/lib/navigation";
import { RestoreFlow } from "./restore-flow";

export function RestoreScreen() {
  const db = useDatabase();
  // As it was on arrival: restoring during onboarding creates the profile.
  const [effect] = useState(useProfileIfAny() ? ("merge" as const) : ("fresh" as const));
  return (
    <RestoreFlow
      effect={effect}
      preview={effect === "merge" ? (backup) => previewRestore(db, backup) : undefined}
      apply={(backup, choices) => restoreBackup(db, backup, choices)}
      onBack={goBack}
      onDone={() => router.dismissTo("/")}
    />
  );
}
