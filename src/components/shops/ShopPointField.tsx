import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "@/components/form/FieldFrame";
import { Button } from "@/components/ui/Button";
import { MapFrame } from "@/components/ui/MapFrame";
import { usePointPicker } from "@/features/location/usePointPicker";
import type { ShopForm } from "@/features/shops/useShopForm";
import { PIN_COLORS } from "@/theme/pinColors";

export function ShopPointField({ control }: Pick<ShopForm, "control">): ReactElement {
  const { t } = useTranslation();
  const pickPoint = usePointPicker();
  const { field, fieldState } = useController({ control, name: "point" });
  const point = field.value;
  const label = t("shops.form.point");

  async function choosePoint(): Promise<void> {
    const picked = await pickPoint({ title: label, initialPoint: point });
    if (picked) field.onChange(picked.point);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      {point && (
        <MapFrame
          height={120}
          label={label}
          centre={point}
          spanKm={0.5}
          markers={[{ ...point, id: "shop", label, color: PIN_COLORS.selected }]}
        />
      )}
      <Button
        label={t(point ? "shops.form.changePoint" : "shops.form.choosePoint")}
        icon={MapPin}
        variant="soft"
        size="small"
        onPress={choosePoint}
      />
    </FieldFrame>
  );
}
