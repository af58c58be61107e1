import { FONT_FAMILIES } from "@/theme/typography";
import { listOutput, readOutput } from "./prebuildOutput";

test.each(Object.values(FONT_FAMILIES))("both platforms embed %s", (fontFamily) => {
  expect(listOutput("android/app/src/main/assets/fonts")).toContain(`${fontFamily}.ttf`);
  expect(readOutput("ios/Carrel/Info.plist")).toContain(`${fontFamily}.ttf`);
});

test("the Android launcher icon has a monochrome form", () => {
  expect(readOutput("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
});

test("Android has a notification icon", () => {
  expect(listOutput("android/app/src/main/res/drawable-xxhdpi")).toContain("notification_icon.png");
});

test("the Android splash screen has a dark background at night", () => {
  expect(readOutput("android/app/src/main/res/values-night/colors.xml")).toContain('"splashscreen_background">#0B1120');
});
