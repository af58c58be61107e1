import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

/** A padded surface with a hairline border. A tone tints it and adds a colored top edge. */
export function Card({ tone, style, ...props }) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const toneStyle = tone && {
    backgroundColor: tones[tone].container,
    borderTopColor: tones[tone].primary,
    borderTopWidth: 3,
  };

  return <View style={[styles.card, styles.padded, toneStyle, style]} {...props} />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a RowGroup, for a virtualized list, whose rows cannot share a parent. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.item, styles.clipped, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
    padded: { padding: 16 },
    clipped: { overflow: "hidden" },
    item: { backgroundColor: colors.surface, borderWidth: 1, borderTopWidth: 0, borderColor: colors.border },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    divider: { height: 1, backgroundColor: colors.border },
  });
