import { YStack } from "@tamagui/stacks";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { getInitials } from "@/utils/text";
import { Icon } from "./Icon";
import { Photo } from "./Photo";
import { Text } from "./Text";

/** A larger avatar needs more pixels than the photo size "avatar" has. */
const MAX_SMALL_SIZE = 64;

interface AvatarProps {
  name: string | null;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 56 }: AvatarProps): ReactElement {
  if (photoUrl)
    return (
      <Photo
        url={photoUrl}
        size={size > MAX_SMALL_SIZE ? "tile" : "avatar"}
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );

  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      borderRadius={size / 2}
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentSoft"
    >
      {name ? (
        <Text
          variant="title"
          fontSize={size * 0.36}
          lineHeight={size * 0.5}
          color="$accent"
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color="accent" />
      )}
    </YStack>
  );
}
