import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { LANGUAGES } from "@/domain/schemas";
import { useLocale } from "@/hooks/useLocale";
import appConfig from "../../../app.json";
import { NotificationsRow } from "./NotificationsRow";
import { SettingChoiceRow } from "./SettingChoiceRow";

export function GeneralCard() {
  const { t } = useLocale();

  return (
    <RowGroup>
      <NotificationsRow />
      <SettingChoiceRow
        field="language"
        icon="language-outline"
        label={t("settings.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
      />
      <ListRow
        accessible
        icon="information-circle-outline"
        label={t("settings.version")}
        value={appConfig.expo.version}
      />
    </RowGroup>
  );
}
