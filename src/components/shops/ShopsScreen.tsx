import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function ShopsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
