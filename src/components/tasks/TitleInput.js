import { TextInput } from "@/components/ui/TextInput";

/** An input whose text wraps but holds no line break: Enter ends editing, and a pasted break becomes a space. */
export function TitleInput({ onChangeText, ...props }) {
  return (
    <TextInput
      multiline
      submitBehavior="blurAndSubmit"
      scrollEnabled={false}
      enterKeyHint="done"
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, " "))}
      {...props}
    />
  );
}
