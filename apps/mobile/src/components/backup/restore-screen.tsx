import { isTable } from "@allergy-diary/domain/importing";
import { handOverFile } from "~/lib/handed-file";
import { goBack } from "~/lib/navigation";
import { RestoreFlow } from "./restore-flow";
import { RestorePreview } from "./restore-preview";
import { useCopyStatus } from "./use-copy-status";

function divertTable(bytes: Uint8Array) {
  if (!isTable(bytes)) return false;
  handOverFile("/import", bytes);
  return true;
}

export function RestoreScreen() {
  const status = useCopyStatus();
  if (!status) return null;
  return (
    <RestoreFlow startsWithCopy={status.isFound} divert={divertTable} onBack={goBack}>
      {(opened, chooseAnother) => <RestorePreview {...opened} onChooseAnother={chooseAnother} />}
    </RestoreFlow>
  );
}
