import { darken, getContrast, lighten, mix, opacify, toHex } from "color2k";
import tokens from "./tokens.json";

// A tone is { primary, onPrimary, container, onContainer }: a solid fill, a tint, and readable text for each.

export const ACCENTS = Object.keys(tokens.accent);

const MIN_TEXT_CONTRAST = 4.5;

/** A backup may hold any string as the accent. An unknown one displays as the default. */
export function resolveAccent(accent) {
  return ACCENTS.includes(accent) ? accent : ACCENTS[0];
}

/** Returns the hex value that a category stores for one of ACCENTS. */
export function getAccentHex(accent) {
  return tokens.accent[accent].light.primary;
}

/** Builds the theme for a scheme of "light" or "dark". */
export function createTheme(scheme, accent) {
  const isDark = scheme === "dark";
  const neutral = tokens.neutral[scheme];
  const tones = {
    ...Object.fromEntries(ACCENTS.map((name) => [name, tokens.accent[name][scheme]])),
    accent: tokens.accent[resolveAccent(accent)][scheme],
    error: tokens.error[scheme],
  };
  const tonesByHex = new Map(ACCENTS.map((name) => [getAccentHex(name), tones[name]]));

  return {
    isDark,
    tones,
    priorityColors: tokens.priority[scheme],
    colors: {
      ...neutral,
      ...tones.accent,
      error: tones.error.primary,
      inversePrimary: tokens.accent[resolveAccent(accent)][isDark ? "light" : "dark"].primary,
    },
    /** Returns a readable tone for any hex color. */
    getHexTone(hex) {
      if (!tonesByHex.has(hex)) tonesByHex.set(hex, deriveTone(hex, neutral, isDark));
      return tonesByHex.get(hex);
    },
  };
}

function deriveTone(hex, neutral, isDark) {
  let foreground = toHex(opacify(hex, 1));
  const container = toHex(mix(neutral.surface, foreground, 0.14));
  const shiftLightness = isDark ? lighten : darken;
  while (getContrast(foreground, container) < MIN_TEXT_CONTRAST) {
    foreground = toHex(shiftLightness(foreground, 0.04));
  }
  return { primary: foreground, onPrimary: neutral.background, container, onContainer: foreground };
}
