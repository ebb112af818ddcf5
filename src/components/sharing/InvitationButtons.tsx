import { useNavigation } from "@react-navigation/native";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { useAccount } from "@/features/account/useAccount";
import { useWorkerInvitation } from "@/features/sharing/useSharing";

interface InvitationButtonsProps extends Pick<ButtonProps, "size" | "isFlexible"> {
  /** False when another button is the main action. */
  isPrimary?: boolean;
}

/** The two ways to add a worker: invite one, or become one. */
export function InvitationButtons({
  isPrimary = true,
  ...layout
}: InvitationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteWorker = useWorkerInvitation();
  const isWorker = useAccount()?.has_worker_profile;

  return (
    <>
      <Button
        {...layout}
        label={t("sharing.invite.action")}
        icon={UserRoundPlus}
        variant={isPrimary ? "primary" : "soft"}
        onPress={inviteWorker}
      />
      {!isWorker && (
        <Button
          {...layout}
          label={t("sharing.invite.offerServices")}
          variant={isPrimary ? "soft" : "plain"}
          onPress={() => navigation.navigate("WorkerSetup")}
        />
      )}
    </>
  );
}
