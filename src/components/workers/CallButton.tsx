import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";

export function CallButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Phone}
      variant="soft"
      label={t("workers.callName", { name })}
      onPress={onPress}
    />
  );
}
