import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";

const SOURCES = ["canvas", "moodle", "blackboard", "google"];

/** Explains the import and where each course platform exports its calendar. */
export function CalendarIntro() {
  const { t } = useLocale();

  return (
    <ScrollBody>
      <View style={styles.summary}>
        <IconTile icon="calendar" size={64} />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {t("calendar.intro.title")}
        </Text>
        <Text color="textSecondary" isCentered>
          {t("calendar.intro.message")}
        </Text>
      </View>
      <SectionHeader title={t("calendar.intro.sourcesTitle")} />
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            label={t(`calendar.sources.${source}.name`)}
            detail={t(`calendar.sources.${source}.steps`)}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="textSecondary" style={styles.note}>
        {t("calendar.intro.note")}
      </Text>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: "center", alignItems: "center", gap: 8, maxWidth: 320, paddingVertical: 20 },
  title: { marginTop: 12 },
  note: { paddingHorizontal: 4, paddingTop: 12 },
});
