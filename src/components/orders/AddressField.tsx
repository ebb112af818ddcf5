import { XStack } from "@tamagui/stacks";
import MapIcon from "lucide-react-native/icons/map";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "@/components/form/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import { Input } from "@/components/ui/Input";
import type { OrderForm } from "@/features/orders/useOrderForm";
import { FIELD_HEIGHT, FIELD_RADIUS } from "@/theme/metrics";

/** The address as text, with a button that marks its point on the map. */
export function AddressField({ form }: { form: OrderForm }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: "address" });
  const label = t("orders.address.label");

  return (
    <FieldFrame
      label={label}
      isLabelHidden
      hint={form.hasPoint ? t("orders.address.picked") : undefined}
      error={error?.message}
    >
      <XStack alignItems="center" gap={8}>
        <XStack
          flex={1}
          alignItems="center"
          paddingLeft={14}
          borderRadius={FIELD_RADIUS}
          borderWidth={1.5}
          borderColor={error ? "$danger" : "$input"}
          backgroundColor="$input"
        >
          <Input
            ref={ref}
            aria-label={label}
            placeholder={t("orders.address.placeholder")}
            autoComplete="street-address"
            value={value}
            onChangeText={(text) => {
              onChange(text);
              form.handleAddressEdit();
            }}
            onBlur={onBlur}
            style={{ flex: 1, minWidth: 0, minHeight: FIELD_HEIGHT - 3 }}
          />
          {(value !== "" || form.hasPoint) && (
            <IconButton
              icon={X}
              variant="plain"
              color="textSecondary"
              label={t("orders.address.clear")}
              onPress={form.clearAddress}
            />
          )}
        </XStack>
        <IconButton
          icon={form.hasPoint ? MapPinCheck : MapIcon}
          variant="soft"
          label={t("orders.address.pick")}
          onPress={form.pickAddressPoint}
        />
      </XStack>
    </FieldFrame>
  );
}
