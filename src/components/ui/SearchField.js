import { useLocale } from "@/hooks/useLocale";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

/** label is both the accessible name and the placeholder. With onClose, the field has a close button. */
export function SearchField({ label, onClose, ...props }) {
  const { t } = useLocale();

  return (
    <TextField
      icon="search-outline"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    >
      {onClose && <IconButton icon="close" label={t("common.closeSearch")} onPress={onClose} />}
    </TextField>
  );
}
