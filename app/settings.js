import { AppearanceCard } from "@/components/settings/AppearanceCard";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { useLocale } from "@/hooks/useLocale";

export default function SettingsScreen() {
  const { t } = useLocale();

  return (
    <Screen>
      <StackHeader title={t("settings.title")} />
      <ScrollBody>
        <SectionHeader title={t("settings.appearance")} />
        <AppearanceCard />
      </ScrollBody>
    </Screen>
  );
}
