import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/colors";
import { GAP } from "@/theme/metrics";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_PADDING = 16;

export const Divider = styled(YStack, { height: 1, backgroundColor: "$border" });

interface ListGroupProps {
  /** Drops the card and aligns the rows with the gutter, for a sheet or a screen of `Section`s. */
  isPlain?: boolean;
  /** Sets a plain group off from the `Section` above it. */
  hasTopDivider?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. It renders nothing without rows. */
export function ListGroup({
  isPlain,
  hasTopDivider,
  children,
}: ListGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  const dividedRows = rows.map((row, index) => (
    <Fragment key={row.key}>
      {(index > 0 || hasTopDivider) && <Divider marginHorizontal={isPlain ? ROW_PADDING : 0} />}
      {row}
    </Fragment>
  ));
  if (isPlain) return <YStack marginHorizontal={-ROW_PADDING}>{dividedRows}</YStack>;

  return (
    <Card paddingHorizontal={0} paddingVertical={0} gap={0} overflow="hidden">
      {dividedRows}
    </Card>
  );
}

interface ListRowProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Replaces the tile of `icon`. */
  leading?: ReactNode;
  description?: string;
  /** Truncates a longer description. */
  descriptionLineCount?: number;
  value?: string;
  tone?: Tone;
  trailingIcon?: LucideIcon | null;
}

export function ListRow({
  label,
  onPress,
  icon,
  leading,
  description,
  descriptionLineCount,
  value,
  tone,
  trailingIcon = ChevronRight,
}: ListRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} size={34} tone={tone} />)}
      <YStack flex={1}>
        <Text variant="bodyStrong" color={tone === "danger" ? "$danger" : "$textPrimary"}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
      </YStack>
      {value && (
        <Text color="$textSecondary" maxWidth="36%" textAlign="right">
          {value}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
});
