import type { ReactElement } from "react";
import { Screen } from "../ui/Screen";

export function DeleteAccountScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
