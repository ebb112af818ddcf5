import { getCyclicItem } from "../collections.ts";
import { drawWall } from "./backdrops.ts";
import { BRASS, darkenColor, lightenColor, PALETTES, WHITE } from "./palettes.ts";
import { drawStar } from "./props.ts";
import {
  castShadow,
  drawCircle,
  drawCylinder,
  drawDisc,
  drawEllipse,
  drawPanel,
  drawPath,
  drawSolid,
  drawStroke,
  joinShapes,
  mirrorShapes,
  repeatShape,
} from "./shapes.ts";

const SKIN_COLORS = ["#e3ac82", "#d39a6e", "#efc19c", "#c48a60"];
const HAIR_COLORS = ["#25201f", "#3a2a22", "#25201f", "#6a4a30", "#77777a"];
const CLOTHING_COLORS = [
  "#27497f",
  "#c8552f",
  "#2f6f5b",
  "#3b4652",
  "#1b8793",
  "#8a3d3d",
  "#b9832c",
];

const HEAD_PATH = "M292 230c0-160 216-160 216 0 0 110-46 178-108 178s-108-68-108-178Z";
const MOUSTACHE_PATH = "M400 316c-22-10-46 2-54 22 22 0 40-2 54-9 14 7 32 9 54 9-8-20-32-32-54-22Z";
const BEARD_PATH =
  "M294 260c4 100 44 160 106 160s102-60 106-160c-16 40-30 56-52 62-30-18-78-18-108 0-22-6-36-22-52-62Z";

type HeadwearDrawer = (hairColor: string, clothingColor: string) => string;

const drawPartedHair: HeadwearDrawer = (hair) =>
  drawPath(
    "M290 226c-34-96 20-150 84-146 70-26 172 24 136 146-12-26-16-46-30-62-50 14-110 8-152-8-20 16-28 40-38 70Z",
    hair,
  );

const drawShortHair: HeadwearDrawer = (hair) =>
  drawPath("M290 220c-16-170 236-170 220 0l-26-56q-84-30-168 0Z", hair);

const drawCap: HeadwearDrawer = (_, clothing) =>
  drawSolid("M286 184c0-140 228-140 228 0Z", clothing) +
  drawPath("M276 196q124-74 248 0-124-22-248 0Z", darkenColor(clothing, 0.35)) +
  drawStar(400, 124, 15, WHITE);

const drawHardHat: HeadwearDrawer = () =>
  drawSolid("M282 178c0-146 236-146 236 0Z", "#f5b622") +
  drawCylinder(382, 60, 36, 100, "#f8c84a", 14) +
  drawPanel(264, 166, 272, 22, "#eba613", 11);

/** The doʻppi, an Uzbek skullcap. */
const drawSkullcap: HeadwearDrawer = (hair, clothing) =>
  joinShapes(
    drawShortHair(hair, clothing),
    drawSolid("M302 160l8-58 90-34 90 34 8 58q-98-24-196 0Z", "#171b22"),
    repeatShape(7, (arch) =>
      drawStroke(`M${316 + arch * 25} ${148 - Math.sin(arch / 1.9) * 7}q9-20 18 0`, WHITE, 3),
    ),
    mirrorShapes(
      400,
      drawPath("M340 112c-2-20 30-28 46-14-16-2-20 4-24 12-6 10-20 10-22 2Z", WHITE),
    ),
  );

const HEADWEAR_DRAWERS = [
  drawPartedHair,
  drawCap,
  drawShortHair,
  drawSkullcap,
  drawPartedHair,
  drawHardHat,
];

function drawTorso(index: number, skin: string, clothing: string): string {
  const hasOveralls = index % 3 !== 2;
  return joinShapes(
    drawSolid(
      "M160 600c0-120 60-150 180-176h120c120 26 180 56 180 176Z",
      hasOveralls ? "#eceae4" : clothing,
    ),
    drawPath("M350 370h100v62q-50 62-100 0Z", darkenColor(skin, 0.16)),
    mirrorShapes(
      400,
      drawPath(
        "M348 412l52 52-42 30-34-62Z",
        hasOveralls ? "#ffffff" : lightenColor(clothing, 0.25),
      ),
      hasOveralls
        ? drawPath("M262 446l44-14 24 112h70v56H286Z", clothing) + drawDisc(306, 548, 10, BRASS)
        : drawStroke("M400 466v134", darkenColor(clothing, 0.3), 4),
    ),
  );
}

/** The features cycle at different rates, so each `index` gives another person. */
export function drawPortrait(index: number): string[] {
  const skin = getCyclicItem(SKIN_COLORS, index);
  const hair = getCyclicItem(HAIR_COLORS, index);
  const clothing = getCyclicItem(CLOTHING_COLORS, index);
  const { wall } = getCyclicItem(PALETTES, index + Math.floor(index / 6));
  const facialHair = getCyclicItem(
    ["", MOUSTACHE_PATH, BEARD_PATH, "", MOUSTACHE_PATH, "", BEARD_PATH],
    index,
  );
  return [
    drawWall(wall, drawStar(400, 300, 300, "#ffffff40")),
    castShadow(
      drawTorso(index, skin, clothing),
      mirrorShapes(400, drawEllipse(290, 262, 19, 31, darkenColor(skin, 0.08))),
      drawPath(HEAD_PATH, skin),
    ),
    drawPath(HEAD_PATH, "url(#sheen)"),
    mirrorShapes(
      400,
      drawPath("M290 180h22l-8 72h-11Z", hair),
      drawEllipse(336, 296, 22, 14, "#e0705a28"),
      drawStroke("M332 220q22-14 46-4", hair, 10),
      drawPath("M336 251q20-20 40 0-20 12-40 0Z", "#ffffff"),
      drawCircle(357, 249, 9, "#35241c"),
      drawStroke("M335 251q21-20 42-1", "#35241c", 3),
    ),
    repeatShape(2, (eye) => drawCircle(354 + eye * 86, 246, 2.5, "#ffffff")),
    drawStroke("M406 256l12 42q-16 14-34 2", darkenColor(skin, 0.24), 5),
    facialHair && drawPath(facialHair, hair),
    drawPath("M364 338q36 8 72 0-10 30-36 30t-36-30Z", "#a5503f"),
    drawPath("M370 341q30 6 60 0-6 15-30 15t-30-15Z", "#ffffff"),
    getCyclicItem(HEADWEAR_DRAWERS, index)(hair, clothing),
  ];
}
