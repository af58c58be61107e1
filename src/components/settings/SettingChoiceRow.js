import { useState } from "react";
import { StyleSheet } from "react-native";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useApp";
import { updateSettings } from "@/services/settings.service";

/** A row that shows the setting named field and changes it in a sheet. options is [{ value, label }]. */
export function SettingChoiceRow({ field, icon, label, options }) {
  const value = useSettings()[field];
  const updateAction = useAction(updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow icon={icon} label={label} value={selectedOption.label} onPress={() => setIsSheetOpen(true)} />
      <InlineError message={updateAction.errorMessage} style={styles.error} />
      {isSheetOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onSelect={(selectedValue) => updateAction.run({ [field]: selectedValue })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 16, paddingTop: 0, paddingBottom: 12 } });
