import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function AboutScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
