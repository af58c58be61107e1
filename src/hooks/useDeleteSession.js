import { deleteSession, restoreSession } from "@/services/sessions.service";
import { useLocale } from "./useLocale";
import { useUndoableDelete } from "./useUndoableDelete";

export function useDeleteSession(actionOptions) {
  const { t } = useLocale();
  return useUndoableDelete(deleteSession, restoreSession, t("stats.sessions.deleted"), actionOptions);
}
