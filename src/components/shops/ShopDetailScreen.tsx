import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function ShopDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
