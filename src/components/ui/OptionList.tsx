import { YStack } from "@tamagui/stacks";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { Card } from "./Card";
import { Icon } from "./Icon";
import type { Option } from "./SegmentedControl";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionListProps<Value> {
  label: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onChange(value: Value): void;
  /** Rendered under the selected option. */
  selectedDetail?: ReactNode;
}

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
  selectedDetail,
}: OptionListProps<Value>): ReactElement {
  return (
    <YStack role="radiogroup" aria-label={label} gap={10}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Fragment key={option.value}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
            >
              <Card
                minHeight={60}
                flexDirection="row"
                alignItems="center"
                borderColor="$strongBorder"
                {...(isSelected && {
                  borderWidth: 2,
                  paddingHorizontal: 15,
                  borderColor: "$accent",
                  backgroundColor: "$accentSoft",
                })}
              >
                <YStack flex={1}>
                  <Text variant={option.description ? "bodyStrong" : "subtitle"}>
                    {option.label}
                  </Text>
                  {option.description && <Text variant="caption">{option.description}</Text>}
                </YStack>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={22}
                  color={isSelected ? "accent" : "controlBorder"}
                />
              </Card>
            </Touchable>
            {isSelected && selectedDetail}
          </Fragment>
        );
      })}
    </YStack>
  );
}
