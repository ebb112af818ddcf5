import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";

export function OpenStreetMapCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" textAlign="center">
      {t("location.credit")}
    </Text>
  );
}
