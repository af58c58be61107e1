import { useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { TextField } from "@/components/ui/TextField";
import { MAX_LENGTH } from "@/domain/limits";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { createCategory, deleteCategory, updateCategory } from "@/services/categories.service";
import { ACCENTS, getAccentHex } from "@/theme/colors";

/** category is { id, name, color, taskCount }. A null id creates a category. */
export function CategoryEditorSheet({ category, onClose }) {
  const { t } = useLocale();
  const { getHexTone } = useTheme();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);
  const [name, setName] = useState(category.name);
  const [color, setColor] = useState(category.color);
  const isNew = category.id === null;
  const saveAction = useAction(isNew ? createCategory : updateCategory, { isExclusive: true });
  const deleteAction = useAction(deleteCategory);

  function handleChangeName(nextName) {
    setName(nextName);
    saveAction.clearError();
  }

  async function handleSave() {
    const { isSuccess } = await saveAction.run({ id: category.id, name, color });
    if (isSuccess) onClose();
  }

  async function handleDelete() {
    const count = category.taskCount;
    const isConfirmed = await requestConfirmation({
      title: t("categories.deleteTitle", { name: category.name }),
      message: count === 0 ? t("categories.deleteUnused") : t("categories.deleteMessage", { count }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { isSuccess } = await deleteAction.run(category.id);
    if (isSuccess) onClose();
  }

  return (
    <BottomSheet
      title={t(isNew ? "categories.new" : "categories.edit")}
      hasUnsavedChanges={name !== category.name || color !== category.color}
      onClose={onClose}
    >
      <TextField
        icon="pricetag"
        iconColor={getHexTone(color).primary}
        label={t("categories.name")}
        placeholder={t("categories.name")}
        value={name}
        maxLength={MAX_LENGTH.categoryName}
        errorMessage={saveAction.errorMessage}
        autoFocus={isNew}
        enterKeyHint="done"
        onChangeText={handleChangeName}
        onSubmitEditing={handleSave}
      />
      <Card>
        <SwatchPicker
          label={t("categories.color")}
          value={ACCENTS.find((accent) => getAccentHex(accent) === color)}
          onChange={(accent) => setColor(getAccentHex(accent))}
        />
      </Card>
      <Button label={t("common.save")} onPress={handleSave} />
      {!isNew && (
        <Button
          variant="plain"
          tone="error"
          icon="trash-outline"
          label={t("categories.delete")}
          onPress={handleDelete}
        />
      )}
      <InlineError message={deleteAction.errorMessage} />
    </BottomSheet>
  );
}
