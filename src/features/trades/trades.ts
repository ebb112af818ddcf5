import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import AirVent from "lucide-react-native/icons/air-vent";
import Droplets from "lucide-react-native/icons/droplets";
import Flame from "lucide-react-native/icons/flame";
import Hammer from "lucide-react-native/icons/hammer";
import HardHat from "lucide-react-native/icons/hard-hat";
import PaintRoller from "lucide-react-native/icons/paint-roller";
import Shovel from "lucide-react-native/icons/shovel";
import WashingMachine from "lucide-react-native/icons/washing-machine";
import Zap from "lucide-react-native/icons/zap";
import { ENUMS } from "@/api/generated/constraints";
import type { Trade } from "@/api/generated/endpoints";
import { TILE_GRADIENTS, type Gradient } from "@/theme/colors";

export const TRADES = ENUMS.Trade;

export const TRADE_STYLES: Record<Trade, { icon: LucideIcon; gradient: Gradient }> = {
  plumber: { icon: Droplets, gradient: TILE_GRADIENTS.blue },
  electrician: { icon: Zap, gradient: TILE_GRADIENTS.amber },
  welder: { icon: Flame, gradient: TILE_GRADIENTS.red },
  air_conditioning: { icon: AirVent, gradient: TILE_GRADIENTS.cyan },
  carpenter: { icon: Hammer, gradient: TILE_GRADIENTS.brown },
  painter: { icon: PaintRoller, gradient: TILE_GRADIENTS.pink },
  appliance: { icon: WashingMachine, gradient: TILE_GRADIENTS.violet },
  general_laborer: { icon: HardHat, gradient: TILE_GRADIENTS.green },
  day_laborer: { icon: Shovel, gradient: TILE_GRADIENTS.slate },
};

export function formatTradeNames(t: TFunction, trades: Trade[]): string {
  return trades.map((trade) => t(`trades.name.${trade}`)).join(" · ");
}

/** The options of a field that selects among `trades`. */
export function listTradeOptions(
  t: TFunction,
  trades: readonly Trade[],
): { value: Trade; label: string; icon: LucideIcon }[] {
  return trades.map((value) => ({
    value,
    label: t(`trades.name.${value}`),
    icon: TRADE_STYLES[value].icon,
  }));
}
