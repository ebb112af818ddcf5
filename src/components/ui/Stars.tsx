import { XStack } from "@tamagui/stacks";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "./Icon";

export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack accessible role="img" aria-label={t("workers.ratingLabel", { value })} gap={2}>
      {[1, 2, 3, 4, 5].map((index) => (
        <Icon
          key={index}
          icon={Star}
          size={size}
          color={index <= value ? "star" : "controlBorder"}
          isFilled={index <= value}
        />
      ))}
    </XStack>
  );
}
