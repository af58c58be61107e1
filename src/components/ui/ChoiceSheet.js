import { StyleSheet, View } from "react-native";
import { BottomSheet } from "./BottomSheet";
import { RowGroup } from "./Card";
import { ColorDot } from "./ColorDot";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A sheet that closes when one of options is chosen. children appear below the options. */
export function ChoiceSheet({ title, options, value, onSelect, onClose, children }) {
  function handleSelect(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ChoiceList options={options} value={value} onSelect={handleSelect} />
      {children}
    </BottomSheet>
  );
}

/** options is [{ value, label, detail, dotColor }]. */
export function ChoiceList({ options, value, onSelect }) {
  return (
    <RowGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={styles.row}
            onPress={() => onSelect(option.value)}
          >
            {option.dotColor && <ColorDot color={option.dotColor} />}
            <View style={styles.labels}>
              <Text weight={isSelected ? "semibold" : "regular"}>{option.label}</Text>
              {option.detail ? (
                <Text variant="detail" color="textSecondary">
                  {option.detail}
                </Text>
              ) : null}
            </View>
            {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
