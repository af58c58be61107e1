// Renders assets/images from the Carrel mark: a timer ring shaped as a C, around an open book.
const path = require("node:path");
const { chromium } = require("@playwright/test");
const tokens = require("../src/theme/tokens.json");
const { findChromium } = require("./findChromium");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const { light, dark } = tokens.accent.blue;

/** The canvas spans -50 to 50. At scale 1 the mark fills it. */
function drawMark(color, scale) {
  const page = "M2.6 -10.5C7 -14.6 14 -16 21.5 -15.2V12.4C14 11.6 7 13 2.6 17Z";
  return `
    <g transform="scale(${scale})" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <circle r="43" fill="none" stroke-width="10" opacity="0.28" />
      <path d="M31.4 -29.3A43 43 0 1 0 31.4 29.3" fill="none" stroke-width="10" />
      <path d="${page}" fill="${color}" stroke-width="2.4" />
      <path d="${page}" fill="${color}" stroke-width="2.4" transform="scale(-1 1)" />
    </g>`;
}

function drawTile({ primary, onPrimary }, cornerRadius) {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${primary}" />${drawMark(onPrimary, 0.72)}`;
}

const IMAGES = [
  { name: "icon", size: 1024, content: drawTile(light, 0) },
  // Android masks an adaptive icon to a circle of 61% of its width. The monochrome form uses the same image.
  { name: "adaptive-icon", size: 1024, content: drawMark(light.onPrimary, 0.48) },
  { name: "notification-icon", size: 96, content: drawMark(light.onPrimary, 0.95) },
  { name: "splash-light", size: 512, content: drawTile(light, 28) },
  { name: "splash-dark", size: 512, content: drawTile(dark, 28) },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><svg viewBox="-50 -50 100 100">${content}</svg></body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

generateIcons();
