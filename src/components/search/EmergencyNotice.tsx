import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import Droplets from "lucide-react-native/icons/droplets";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useDialer } from "@/features/calls/useDialer";
import { EMERGENCY_NUMBERS, type Emergency } from "@/features/search/detectEmergency";
import type { SearchStackParams } from "@/routes";

export function EmergencyNotice({ emergency }: { emergency: Emergency }): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  if (emergency === "flood") return <FloodNotice />;

  const phone = EMERGENCY_NUMBERS[emergency];
  return (
    <>
      <Button
        variant="emergency"
        icon={Phone}
        label={t(`problems.emergency.${emergency}.call`, { phone })}
        onPress={() => void dialNumber(phone)}
      />
      <Banner message={t(`problems.emergency.${emergency}.advice`)} />
    </>
  );
}

function FloodNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<SearchStackParams>>();

  function openAvailablePlumbers(): void {
    Keyboard.dismiss();
    navigation.navigate("Results", { trade: "plumber", isAvailableOnly: true });
  }

  return (
    <>
      <Banner message={t("problems.emergency.flood.advice")} />
      <Button
        icon={Droplets}
        label={t("problems.emergency.flood.findPlumbers")}
        onPress={openAvailablePlumbers}
      />
    </>
  );
}
