/** Scales the "clock" text variant, whose size here follows the free space instead of the system font scale. */
export function getClockStyle(size) {
  const fontSize = Math.floor(size);
  return { fontSize, lineHeight: Math.ceil(fontSize * 1.2), letterSpacing: fontSize * -0.03 };
}
