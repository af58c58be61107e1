import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { RANGE } from "@/domain/limits";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { updateSettings } from "@/services/settings.service";
import { StepperRow } from "./StepperRow";

const STEPPER_FIELDS = [
  { field: "focusMin", labelKey: "timer.phases.focus", step: 5, isMinutes: true },
  { field: "shortBreakMin", labelKey: "timer.phases.shortBreak", step: 1, isMinutes: true },
  { field: "longBreakMin", labelKey: "timer.phases.longBreak", step: 5, isMinutes: true },
  { field: "roundsBeforeLong", labelKey: "timer.settings.rounds", step: 1, isMinutes: false },
];

/** Each change is stored at once. */
export function PomodoroSettingsSheet({ onClose }) {
  const { t, formatMinutes } = useLocale();
  const settings = useSettings();
  const { run: saveSettings, errorMessage } = useAction(updateSettings);

  return (
    <BottomSheet title={t("timer.settings.title")} onClose={onClose}>
      <RowGroup>
        {STEPPER_FIELDS.map(({ field, labelKey, step, isMinutes }) => (
          <StepperRow
            key={field}
            label={t(labelKey)}
            value={settings[field]}
            range={RANGE[field]}
            step={step}
            formatValue={isMinutes ? formatMinutes : String}
            onChange={(value) => saveSettings({ [field]: value })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow label={t("timer.settings.autoStart")} detail={t("timer.settings.autoStartDetail")}>
          <Switch
            label={t("timer.settings.autoStart")}
            isOn={settings.autoStartNext}
            onChange={(autoStartNext) => saveSettings({ autoStartNext })}
          />
        </ListRow>
      </RowGroup>
      <InlineError message={errorMessage} />
      <Text variant="detail" color="textSecondary" isCentered>
        {t("timer.settings.hint")}
      </Text>
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}
