import { CorruptionNotice } from "@/components/backup/CorruptionNotice";
import { AppearanceCard } from "@/components/settings/AppearanceCard";
import { DataCard } from "@/components/settings/DataCard";
import { GeneralCard } from "@/components/settings/GeneralCard";
import { StudyCard } from "@/components/settings/StudyCard";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { useLocale } from "@/hooks/useLocale";
import { useRecovery } from "@/hooks/useRecovery";

export default function SettingsScreen() {
  const { t } = useLocale();
  const { isCorrupt } = useRecovery();

  return (
    <Screen>
      <StackHeader title={t("settings.title")} />
      <ScrollBody>
        {isCorrupt && <CorruptionNotice />}
        <SectionHeader title={t("settings.appearance")} />
        <AppearanceCard />
        <SectionHeader title={t("settings.study")} />
        <StudyCard />
        <SectionHeader title={t("settings.data")} detail={t("settings.dataDetail")} />
        <DataCard />
        <SectionHeader title={t("settings.general")} />
        <GeneralCard />
      </ScrollBody>
    </Screen>
  );
}
