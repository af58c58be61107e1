import { toLocalDate } from "@/domain/time";
import { FONT_FAMILIES } from "@/theme/typography";

const INPUT_TYPES = { date: "date", time: "time", datetime: "datetime-local" };

export function DateTimeInput({ mode, value, label, isDark, onChange }) {
  const date = toLocalDate(value);
  const time = value.toTimeString().slice(0, 5);

  function handleChange({ target }) {
    if (!target.value) return;
    const dateTime = { date: `${target.value}T${time}`, time: `${date}T${target.value}`, datetime: target.value }[mode];
    onChange(new Date(dateTime));
  }

  return (
    <input
      aria-label={label}
      type={INPUT_TYPES[mode]}
      defaultValue={{ date, time, datetime: `${date}T${time}` }[mode]}
      style={{ ...inputStyle, colorScheme: isDark ? "dark" : "light" }}
      onChange={handleChange}
    />
  );
}

const inputStyle = { padding: "24px 0", border: 0, background: "none", font: `22px ${FONT_FAMILIES.semibold}` };
