import { tradeSchema, type Trade } from "../../src/domain/trade.ts";
import { getCyclicItem } from "../collections.ts";
import { PALETTES, type Scene } from "./palettes.ts";
import { drawPortrait } from "./portraits.ts";
import { AIR_CONDITIONING_SCENES } from "./scenes/airConditioning.ts";
import { APPLIANCE_SCENES } from "./scenes/appliance.ts";
import { CARPENTER_SCENES } from "./scenes/carpenter.ts";
import { DAY_LABORER_SCENES } from "./scenes/dayLaborer.ts";
import { ELECTRICIAN_SCENES } from "./scenes/electrician.ts";
import { GENERAL_LABORER_SCENES } from "./scenes/generalLaborer.ts";
import { PAINTER_SCENES } from "./scenes/painter.ts";
import { PLUMBER_SCENES } from "./scenes/plumber.ts";
import { WELDER_SCENES } from "./scenes/welder.ts";
import { createSvgDocument } from "./shapes.ts";

interface Drawing {
  /** `<subject>-<scene index>-<variant index>` */
  name: string;
  svg: string;
}

const VARIANT_COUNT = 3;
const PORTRAIT_COUNT = 23;

const SCENES: Record<Trade, Scene[]> = {
  plumber: PLUMBER_SCENES,
  electrician: ELECTRICIAN_SCENES,
  welder: WELDER_SCENES,
  air_conditioning: AIR_CONDITIONING_SCENES,
  carpenter: CARPENTER_SCENES,
  painter: PAINTER_SCENES,
  appliance: APPLIANCE_SCENES,
  general_laborer: GENERAL_LABORER_SCENES,
  day_laborer: DAY_LABORER_SCENES,
};

/** Every scene in each colour variant, then the portraits. */
export function drawCatalog(): Drawing[] {
  const variants = Array.from({ length: VARIANT_COUNT }, (_, variantIndex) =>
    drawScenes(variantIndex),
  );
  const portraits = Array.from({ length: PORTRAIT_COUNT }, (_, index): Drawing => ({
    name: `portrait-${index}-0`,
    svg: createSvgDocument(drawPortrait(index), false),
  }));
  return [...variants.flat(), ...portraits];
}

function drawScenes(variantIndex: number): Drawing[] {
  return tradeSchema.options.flatMap((subject, tradeIndex) =>
    SCENES[subject].map((drawScene, sceneIndex) => {
      const palette = getCyclicItem(PALETTES, tradeIndex + sceneIndex + variantIndex * 2);
      return {
        name: `${subject}-${sceneIndex}-${variantIndex}`,
        svg: createSvgDocument(drawScene(palette), variantIndex === 1),
      };
    }),
  );
}
