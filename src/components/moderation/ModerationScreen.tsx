import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function ModerationScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
