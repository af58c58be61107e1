import { Card } from "@/components/ui/Card";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { DEFAULT_NOTE_COLOR } from "@/domain/notes";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { resolveNoteColor } from "./noteAppearance";

export function NoteColorSheet({ color, onSelect, onClose }) {
  const { t } = useLocale();
  const { colors } = useTheme();

  function handleSelectAccent(accent) {
    onClose();
    onSelect(accent);
  }

  return (
    <ChoiceSheet
      title={t("notes.editor.color")}
      options={[{ value: DEFAULT_NOTE_COLOR, label: t("notes.editor.noColor"), dotColor: colors.border }]}
      value={resolveNoteColor(color)}
      onSelect={onSelect}
      onClose={onClose}
    >
      <Card>
        <SwatchPicker label={t("notes.editor.color")} value={color} onChange={handleSelectAccent} />
      </Card>
    </ChoiceSheet>
  );
}
