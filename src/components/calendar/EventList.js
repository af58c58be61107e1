import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { EventRow } from "./EventRow";

const SECTIONS = ["changed", "deadlines", "other", "imported", "past"];

/** onCheck receives an array of event ids and their new state. */
export function EventList({ items, checkedIds, header, onCheck }) {
  const nowMs = useCurrentTime();
  const rows = useMemo(() => SECTIONS.flatMap((section) => buildSectionRows(section, items)), [items]);

  function renderRow({ item: { type, props } }) {
    if (type === "header") return <EventSectionHeader {...props} checkedIds={checkedIds} onCheck={onCheck} />;
    return <EventRow {...props} isChecked={checkedIds.has(props.item.event.id)} nowMs={nowMs} onCheck={onCheck} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderItem={renderRow}
    />
  );
}

function buildSectionRows(section, items) {
  const sectionItems = items.filter((item) => item.section === section);
  if (sectionItems.length === 0) return [];
  if (section === "past") sectionItems.reverse();

  return [
    { type: "header", key: section, props: { section, eventIds: sectionItems.map((item) => item.event.id) } },
    ...sectionItems.map((item, index) => ({
      type: "event",
      key: `event-${item.event.id}`,
      props: { item, isFirst: index === 0, isLast: index === sectionItems.length - 1 },
    })),
  ];
}

function EventSectionHeader({ section, eventIds, checkedIds, onCheck }) {
  const { t, formatNumber } = useLocale();
  const title = t(`calendar.sections.${section}`);
  const areAllChecked = eventIds.every((eventId) => checkedIds.has(eventId));
  const actionLabel = t(areAllChecked ? "calendar.uncheckAll" : "calendar.checkAll");

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionHeader title={title} detail={formatNumber(eventIds.length)} />
      </View>
      {section !== "imported" && (
        <Button
          variant="plain"
          size="small"
          label={actionLabel}
          aria-label={`${actionLabel}, ${title}`}
          style={styles.action}
          onPress={() => onCheck(eventIds, !areAllChecked)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  action: { marginTop: 8, paddingHorizontal: 6 },
});
