import { useState } from "react";
import { StyleSheet } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { eraseAllData } from "@/services/erase.service";

export function EraseSheet({ onClose }) {
  const { t } = useLocale();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const eraseAction = useAction(eraseAllData, { isExclusive: true });
  const [typedText, setTypedText] = useState("");
  const keyword = t("settings.erase.keyword");
  const prompt = t("settings.erase.prompt", { keyword });
  const isConfirmed = typedText.trim().toUpperCase() === keyword;

  async function handleErase() {
    const { isSuccess } = await eraseAction.run();
    if (!isSuccess) return;

    onClose();
    showSnackbar({ message: t("settings.erase.completed") });
  }

  return (
    <BottomSheet title={t("settings.erase.title")} onClose={onClose}>
      <Notice icon="warning" tone="error" title={t("settings.erase.warning")} message={t("settings.erase.message")} />
      <Text weight="semibold" style={styles.prompt}>
        {prompt}
      </Text>
      <TextField
        label={prompt}
        value={typedText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setTypedText}
      />
      <InlineError message={eraseAction.errorMessage && t("settings.erase.failed")} />
      <Button
        tone="error"
        icon="trash-outline"
        label={t(eraseAction.isPending ? "settings.erase.pending" : "settings.erase.confirm")}
        disabled={!isConfirmed || eraseAction.isPending}
        onPress={handleErase}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: 4, marginBottom: -4 } });
