import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { Tone } from "@/theme/colors";
import { GAP } from "@/theme/metrics";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface IconNoteProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** One item of a list of facts, such as the consequences of an action. */
export function IconNote({ icon, text, tone = "neutral" }: IconNoteProps): ReactElement {
  return (
    <XStack gap={GAP}>
      <IconTile icon={icon} size={34} tone={tone} />
      <Text flex={1} alignSelf="center">
        {text}
      </Text>
    </XStack>
  );
}
