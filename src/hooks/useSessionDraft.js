import { useState } from "react";
import { replaceDate, replaceTime, splitDuration, sumDurationFields } from "@/domain/sessionFields";
import { applySessionChanges, getLatestStart, hasSameTiming } from "@/domain/sessions";

/** Holds the session editor's unsaved values. draft is session with changes applied. */
export function useSessionDraft(session, isNew) {
  const [taskId, setTaskId] = useState(session.taskId);
  const [durationFields, setDurationFields] = useState(() => splitDuration(session.durationSec));
  const [pickedStartedAt, setPickedStartedAt] = useState(null);

  const durationSec = sumDurationFields(durationFields);
  // Until its start is picked, a new session keeps its end, so that a longer duration does not reach into the future.
  const defaultStartedAt = isNew ? getLatestStart(durationSec, Date.parse(session.endedAt)) : session.startedAt;
  const startedAt = pickedStartedAt ?? defaultStartedAt;
  const changes = { taskId, startedAt, durationSec };
  const hasTimingChanges = !hasSameTiming(session, changes);

  return {
    changes,
    draft: applySessionChanges(session, changes),
    durationFields,
    hasTimingChanges,
    hasChanges: hasTimingChanges || taskId !== session.taskId,
    setTaskId,
    setDurationFields,
    setStartDate: (date) => setPickedStartedAt(replaceDate(startedAt, date)),
    setStartTime: (date) => setPickedStartedAt(replaceTime(startedAt, date)),
  };
}
