import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function HiddenScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
