import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useDialer } from "@/features/calls/useDialer";
import { EMERGENCY_NUMBERS, type Emergency } from "@/features/search/detectEmergency";

export function EmergencyNotice({ emergency }: { emergency: Emergency }): ReactElement {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const phone = EMERGENCY_NUMBERS[emergency];

  return (
    <>
      <Button
        variant="danger"
        icon={Phone}
        label={t(`problems.emergency.${emergency}.call`, { phone })}
        onPress={() => void dialNumber(phone)}
      />
      <Banner message={t(`problems.emergency.${emergency}.advice`)} />
    </>
  );
}
