import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { THEMES } from "@/domain/schemas";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { updateSettings } from "@/services/settings.service";
import { resolveAccent } from "@/theme/colors";

export function AppearanceCard() {
  const { t } = useLocale();
  const settings = useSettings();
  const updateAction = useAction(updateSettings);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t("settings.theme")}
        options={THEMES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
        value={settings.theme}
        onChange={(theme) => updateAction.run({ theme })}
      />
      <SwatchPicker
        label={t("settings.accent")}
        value={resolveAccent(settings.accent)}
        onChange={(accent) => updateAction.run({ accent })}
      />
      <InlineError message={updateAction.errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 } });
