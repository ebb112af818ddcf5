import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";

/** Leads from an empty list, in a tab or above the tabs, to the Search tab. */
export function FindWorkerButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t("workers.find")}
      onPress={() => navigation.navigate("Tabs", { screen: "Search" }, { pop: true })}
    />
  );
}
