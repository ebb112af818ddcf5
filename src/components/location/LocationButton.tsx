import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { useSearchCentreLabel } from "@/features/location/useSearchCentre";

/** Opens the location picker from a header that has no room for the LocationChip. */
export function LocationButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useSearchCentreLabel();

  return (
    <IconButton
      icon={MapPin}
      color="accent"
      label={t("location.chipLabel", { location })}
      onPress={() => navigation.navigate("LocationPicker")}
    />
  );
}
