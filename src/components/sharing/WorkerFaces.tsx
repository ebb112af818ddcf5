import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

const HAIR_COLOR = "#2B2320";

interface FaceProps {
  size: number;
  backdrop: string;
  skin: string;
  shirt: string;
  /** Hair, a hat or clothing, drawn over the head in a 100 × 100 box. */
  children: ReactNode;
}

function Face({ size, backdrop, skin, shirt, children }: FaceProps): ReactElement {
  return (
    <YStack
      marginHorizontal={-size / 9}
      borderRadius={size}
      borderWidth={3}
      borderColor="$background"
      overflow="hidden"
      backgroundColor={backdrop}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Ellipse cx={50} cy={104} rx={38} ry={29} fill={shirt} />
        <Rect x={41} y={60} width={18} height={23} rx={9} fill={skin} />
        <Ellipse cx={50} cy={49} rx={23} ry={5} fill={skin} />
        <Ellipse cx={50} cy={47} rx={20} ry={23} fill={skin} />
        {children}
        <Circle cx={42} cy={47} r={2.2} fill={HAIR_COLOR} />
        <Circle cx={58} cy={47} r={2.2} fill={HAIR_COLOR} />
        <Path d="M43 57Q50 66 57 57Z" fill="white" />
      </Svg>
    </YStack>
  );
}

/** Three drawn workers, for the states in which there are none. */
export function WorkerFaces({ size }: { size: number }): ReactElement {
  return (
    <XStack aria-hidden paddingHorizontal={size / 9}>
      <Face size={size} backdrop="#DDEBCB" skin="#E3AE82" shirt="#2F6B5A">
        <Path d="M29 45Q26 20 50 20T71 45Q68 32 50 32T29 45Z" fill={HAIR_COLOR} />
        <Path d="M30 47Q29 74 50 74T70 47Q66 56 50 53Q34 56 30 47Z" fill={HAIR_COLOR} />
      </Face>
      <Face size={size} backdrop="#BFE6E2" skin="#EDBC94" shirt="#FFFFFF">
        <Path d="M29 46Q24 18 52 19Q75 20 71 46Q68 35 62 31Q48 38 35 34Z" fill={HAIR_COLOR} />
        <Path d="M30 79L37 77V91H63V77L70 79V100H30Z" fill="#0B5CAD" />
      </Face>
      <Face size={size} backdrop="#F3DDD3" skin="#D39A6C" shirt="#A8433C">
        <Path d="M28 38Q28 16 50 16T72 38Z" fill="#F7B81E" />
        <Rect x={45} y={13} width={10} height={22} rx={4} fill="#FFD057" />
        <Rect x={24} y={35} width={52} height={6} rx={3} fill="#E39A00" />
      </Face>
    </XStack>
  );
}
