import { useAction } from "@/hooks/useAction";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

/**
 * Calls serviceFunction(context, value) on Enter or its submit button, passes the result to onAdded and keeps focus.
 * value and setValue are a useState pair. label is also the placeholder, and children is a trailing control that is
 * shown while the field is empty.
 */
export function AddField({ serviceFunction, label, submitLabel, value, setValue, onAdded, children, ...fieldProps }) {
  const addAction = useAction(serviceFunction);

  function handleChangeText(text) {
    setValue(text);
    addAction.clearError();
  }

  function handleBlur() {
    if (value === "") addAction.clearError();
  }

  async function handleSubmit() {
    // Clearing before the write keeps the keystrokes that arrive during it, and a second Enter adds no duplicate.
    setValue("");
    const result = await addAction.run(value);
    if (result.isSuccess) onAdded(result.value);
    else setValue((currentValue) => `${value} ${currentValue}`.trim());
  }

  return (
    <TextField
      icon="add"
      iconColor="primary"
      label={label}
      placeholder={label}
      value={value}
      errorMessage={addAction.errorMessage}
      enterKeyHint="done"
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      onSubmitEditing={handleSubmit}
      {...fieldProps}
    >
      {value ? (
        <IconButton icon="arrow-up-circle" iconSize={30} color="primary" label={submitLabel} onPress={handleSubmit} />
      ) : (
        children
      )}
    </TextField>
  );
}
