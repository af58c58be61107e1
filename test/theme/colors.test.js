import { getContrast } from "color2k";
import { ACCENTS, createTheme } from "@/theme/colors";

describe.each(["light", "dark"])("the %s theme", (scheme) => {
  test.each(ACCENTS)("has a text contrast of at least 4.5 with the %s accent", (accent) => {
    const { colors } = createTheme(scheme, accent);
    const contrasts = [
      getContrast(colors.onPrimary, colors.primary),
      getContrast(colors.onContainer, colors.container),
      getContrast(colors.textSecondary, colors.container),
      getContrast(colors.primary, colors.background),
      getContrast(colors.primary, colors.surface),
    ];

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["#FFFFFF", "#000", "#ffff00", "#0000FF", "#77777700"])("derives a readable tone from %s", (hex) => {
    const { container, onContainer } = createTheme(scheme, "blue").getHexTone(hex);

    expect(getContrast(onContainer, container)).toBeGreaterThanOrEqual(4.5);
  });
});

test("an unknown accent displays as blue", () => {
  expect(createTheme("light", "chartreuse").colors.primary).toBe("#2563EB");
});
