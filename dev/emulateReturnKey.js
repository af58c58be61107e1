/** react-native-web ignores submitBehavior: Enter blurs every one-line input and breaks the line in any other. */
export function emulateReturnKey() {
  window.addEventListener("keydown", handleKeyDown, { capture: true });
}

function handleKeyDown(event) {
  const input = event.target;
  if (event.key !== "Enter" || event.shiftKey || event.isComposing || !input.enterKeyHint) return;

  if (input instanceof HTMLInputElement) {
    ignoreNextBlur(input);
    return;
  }

  event.preventDefault();
  if (input.enterKeyHint === "next") focusNextTextArea(input);
  else input.blur();
}

function ignoreNextBlur(input) {
  const { blur } = input;
  input.blur = () => {
    input.blur = blur;
  };
}

function focusNextTextArea(textArea) {
  const textAreas = [...document.querySelectorAll("textarea")];
  textAreas[textAreas.indexOf(textArea) + 1].focus();
}
