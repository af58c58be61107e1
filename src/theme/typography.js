// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

/** maxScale caps the system font scale, so that text that is already large stays whole. */
export const TEXT_VARIANTS = {
  clock: { size: 72, lineHeight: 84, weight: "semibold", letterSpacing: -2, maxScale: 1 },
  alarmTime: { size: 40, lineHeight: 48, weight: "semibold", letterSpacing: -1.2, maxScale: 1.2 },
  figure: { size: 28, lineHeight: 34, weight: "bold", letterSpacing: -0.6, maxScale: 1.3 },
  title: { size: 22, lineHeight: 28, weight: "bold", letterSpacing: -0.4, maxScale: 1.5 },
  heading: { size: 18, lineHeight: 24, weight: "semibold", letterSpacing: -0.2, maxScale: 1.6 },
  rowTitle: { size: 16, lineHeight: 22, weight: "semibold", letterSpacing: -0.1, maxScale: 2 },
  body: { size: 15, lineHeight: 21, weight: "regular", letterSpacing: 0, maxScale: 2 },
  detail: { size: 13, lineHeight: 18, weight: "regular", letterSpacing: 0, maxScale: 2 },
  tag: { size: 12, lineHeight: 16, weight: "semibold", letterSpacing: 0, maxScale: 2 },
};

export function getTextStyle(variant, weight = TEXT_VARIANTS[variant].weight) {
  const { size, lineHeight, letterSpacing } = TEXT_VARIANTS[variant];
  return { fontFamily: FONT_FAMILIES[weight], fontSize: size, lineHeight, letterSpacing };
}
