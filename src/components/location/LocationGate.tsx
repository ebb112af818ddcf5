import { useNavigation } from "@react-navigation/native";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { hasFailureCode } from "@/api/failures";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useBottomInset } from "@/components/ui/useBottomInset";
import { useLocationRequest } from "@/features/location/useLocationRequest";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { GUTTER } from "@/theme/metrics";

interface LocationGateProps {
  /** The failure of the request that uses the search centre. */
  error: unknown;
  children: ReactNode;
}

/** Replaces a list of nearby results until there is a search centre that the service covers. */
export function LocationGate({ error, children }: LocationGateProps): ReactNode {
  const centre = useSearchCentre();
  const bottomInset = useBottomInset();
  if (centre && !hasFailureCode(error, "outside_service_area")) return children;

  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}>
      {centre ? <UnsupportedLocation /> : <MissingLocation />}
    </ScrollView>
  );
}

function MissingLocation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocating, explanation, actionLabel, requestLocation } = useLocationRequest();

  return (
    <EmptyState icon={LocateFixed} title={t("location.prompt")} message={explanation}>
      <Button label={actionLabel} isLoading={isLocating} onPress={requestLocation} />
      <Button
        label={t("location.choose")}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate("LocationPicker")}
      />
    </EmptyState>
  );
}

function UnsupportedLocation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={MapPinOff}
      title={t("location.unsupported.title")}
      message={t("location.unsupported.message")}
    >
      <Button label={t("location.choose")} onPress={() => navigation.navigate("LocationPicker")} />
    </EmptyState>
  );
}
