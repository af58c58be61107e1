import { router } from "expo-router";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/useLocale";

export function ImportCalendarButton() {
  const { t } = useLocale();

  return (
    <Button
      variant="plain"
      icon="calendar-outline"
      label={t("calendar.title")}
      onPress={() => router.navigate("/calendar-import")}
    />
  );
}
