import { MEGABYTE } from "@/domain/backupFormat";

/** Returns "48 KB" or "7.2 MB". */
export function formatFileSize(sizeBytes, { t, formatNumber }) {
  return sizeBytes < MEGABYTE
    ? t("backup.kilobytes", { size: formatNumber(Math.ceil(sizeBytes / 1000)) })
    : t("backup.megabytes", { size: formatNumber(sizeBytes / MEGABYTE, 1) });
}

/** Returns the cause of an InvalidBackupError, such as "Task 3: “title” is missing." */
export function formatInvalidReason({ reason, details }, { t, formatNumber }) {
  const cause = t(`backup.reasons.${reason}`, details);
  if (!details.collection) return cause;

  const location = t(`backup.locations.${details.collection}`, { number: formatNumber(details.rowNumber) });
  return t("backup.locatedReason", { location, cause });
}
