import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

/**
 * Calls serviceFunction(context, text) on Enter or its submit button, passes the result to onAdded and keeps focus.
 * children is a trailing control that is shown while the field is empty.
 */
export function AddField({ serviceFunction, submitLabel, onAdded, children, ...fieldProps }) {
  const [text, setText] = useState("");
  const addAction = useAction(serviceFunction);

  function handleChangeText(nextText) {
    setText(nextText);
    addAction.clearError();
  }

  async function handleSubmit() {
    // Clearing before the write keeps the keystrokes that arrive during it, and a second Enter adds no duplicate.
    setText("");
    const { isSuccess, value } = await addAction.run(text);
    if (isSuccess) onAdded?.(value);
    else setText((laterText) => `${text} ${laterText}`.trim());
  }

  return (
    <TextField
      icon="add"
      iconColor="primary"
      value={text}
      errorMessage={addAction.errorMessage}
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={handleChangeText}
      onSubmitEditing={handleSubmit}
      {...fieldProps}
    >
      {text ? (
        <IconButton icon="arrow-up-circle" iconSize={30} color="primary" label={submitLabel} onPress={handleSubmit} />
      ) : (
        children
      )}
    </TextField>
  );
}
