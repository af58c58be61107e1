import { useSettings } from "./useApp";

const ACCENTS_NEAR_TEAL = ["green", "teal", "sky"];

/** Returns the key of a phase's tone: the accent for focus, and a clearly different color for a break. */
export function usePhaseTone(phase) {
  const { accent } = useSettings();
  if (phase === "focus") return "accent";
  return ACCENTS_NEAR_TEAL.includes(accent) ? "violet" : "teal";
}
