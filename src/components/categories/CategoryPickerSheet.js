import { router } from "expo-router";
import { useState } from "react";
import { AddField } from "@/components/ui/AddField";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ChoiceList } from "@/components/ui/ChoiceSheet";
import { MAX_LENGTH } from "@/domain/limits";
import { useAppStore } from "@/hooks/useApp";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { findOrCreateCategory } from "@/services/categories.service";

/** Picks a category or creates one. onSelect receives a category id, or null for "No category". */
export function CategoryPickerSheet({ categoryId, onSelect, onClose }) {
  const { t } = useLocale();
  const { colors, getHexTone } = useTheme();
  const categories = useAppStore("categories", (state) => state.categories);
  const confirmDiscard = useDiscardConfirmation();
  const [newName, setNewName] = useState("");
  const hasUnsavedChanges = newName !== "";
  const options = [
    { value: null, label: t("categories.none"), dotColor: colors.border },
    ...categories.map(({ id, name, color }) => ({ value: id, label: name, dotColor: getHexTone(color).primary })),
  ];

  function handleSelect(selectedId) {
    onClose();
    onSelect(selectedId);
  }

  async function handleManage() {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;

    onClose();
    router.navigate("/categories");
  }

  return (
    <BottomSheet title={t("categories.pickerTitle")} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      {/* Above the list, so that the keyboard cannot push it out of view however many categories there are. */}
      <AddField
        serviceFunction={findOrCreateCategory}
        label={t("categories.new")}
        submitLabel={t("categories.add")}
        value={newName}
        maxLength={MAX_LENGTH.categoryName}
        setValue={setNewName}
        onAdded={handleSelect}
      />
      <ChoiceList options={options} value={categoryId} onSelect={handleSelect} />
      <Button variant="plain" icon="pricetags-outline" label={t("categories.manage")} onPress={handleManage} />
    </BottomSheet>
  );
}
