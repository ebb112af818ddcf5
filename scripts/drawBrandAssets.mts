// Redraws the icons and the splash image in assets/. Run: npx tsx scripts/drawBrandAssets.mts
import { chromium } from "@playwright/test";
import { findChromium } from "../e2e/support/findChromium";
import { BRAND_GRADIENT } from "../src/theme/colors";

const PIN =
  "M50 8C31 8 17 22.5 17 40.5C17 62 39 82 47.5 90.5a3.5 3.5 0 0 0 5 0C61 82 83 62 83 40.5C83 22.5 69 8 50 8Z";
const GRADIENT = `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="${BRAND_GRADIENT[0]}"/><stop offset="1" stop-color="${BRAND_GRADIENT[1]}"/></linearGradient>`;
const WRENCH_MASK = `<mask id="wrench"><rect width="100" height="100" fill="white"/>
  <g transform="rotate(45 50 41)">
    <circle cx="50" cy="30" r="12.5"/><rect x="45.2" y="34" width="9.6" height="30" rx="4.8"/>
    <rect x="45.3" y="14" width="9.4" height="17" rx="3" fill="white"/><circle cx="50" cy="59" r="1.9" fill="white"/>
  </g></mask>`;

function drawMark(fill: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)"><path d="${PIN}" fill="${fill}" mask="url(#wrench)"/></g>`;
}

const ASSETS = [
  {
    name: "icon",
    size: 1024,
    content: `<rect width="100" height="100" fill="url(#brand)"/>${drawMark("white", 0.74)}`,
  },
  { name: "adaptive-icon", size: 1024, content: drawMark("white", 0.54) },
  { name: "notification-icon", size: 96, content: drawMark("white", 1) },
  {
    name: "logo",
    size: 512,
    content: `<rect width="100" height="100" rx="27" fill="white"/>${drawMark("url(#brand)", 0.72)}`,
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, content } of ASSETS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${GRADIENT}${WRENCH_MASK}${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
