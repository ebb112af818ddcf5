import { XStack } from "@tamagui/stacks";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_HEIGHT, PILL_RADIUS } from "@/theme/metrics";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack
      minHeight={FIELD_HEIGHT}
      alignItems="center"
      gap={10}
      paddingLeft={16}
      paddingRight={4}
      borderRadius={PILL_RADIUS}
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$card"
    >
      <Icon icon={Search} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        numberOfLines={1}
        style={{ flex: 1, minWidth: 0, alignSelf: "stretch" }}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          variant="plain"
          color="textSecondary"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </XStack>
  );
}
