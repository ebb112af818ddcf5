import type { LucideIcon } from "lucide-react-native";
import Anvil from "lucide-react-native/icons/anvil";
import BrickWall from "lucide-react-native/icons/brick-wall";
import Cpu from "lucide-react-native/icons/cpu";
import Droplets from "lucide-react-native/icons/droplets";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Plug from "lucide-react-native/icons/plug";
import Wrench from "lucide-react-native/icons/wrench";
import { ENUMS } from "@/api/generated/constraints";
import type { ShopType, Trade } from "@/api/generated/endpoints";
import { TILE_GRADIENTS, type Gradient } from "@/theme/colors";

export const SHOP_TYPES = ENUMS.ShopType;

export const SHOP_TYPE_STYLES: Record<ShopType, { icon: LucideIcon; gradient: Gradient }> = {
  plumbing: { icon: Droplets, gradient: TILE_GRADIENTS.blue },
  electrical: { icon: Plug, gradient: TILE_GRADIENTS.amber },
  metal: { icon: Anvil, gradient: TILE_GRADIENTS.slate },
  electronics: { icon: Cpu, gradient: TILE_GRADIENTS.violet },
  building_materials: { icon: BrickWall, gradient: TILE_GRADIENTS.brown },
  paint: { icon: PaintBucket, gradient: TILE_GRADIENTS.pink },
  tools: { icon: Wrench, gradient: TILE_GRADIENTS.green },
};

/** Where each trade's supplies are sold. */
export const SHOP_TYPE_BY_TRADE: Record<Trade, ShopType> = {
  plumber: "plumbing",
  electrician: "electrical",
  welder: "metal",
  air_conditioning: "electronics",
  carpenter: "building_materials",
  painter: "paint",
  appliance: "electronics",
  general_laborer: "building_materials",
  day_laborer: "tools",
};
