import BellOff from "lucide-react-native/icons/bell-off";
import ClipboardX from "lucide-react-native/icons/clipboard-x";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { UserName } from "@/api/generated/endpoints";
import type { SheetControlProps } from "@/components/ui/BottomSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconNote } from "@/components/ui/IconNote";
import { useBlockActions } from "@/features/moderation/useBlockActions";

/** A block asks first, because the orders that it ends stay cancelled. */
export function BlockSheet({
  user,
  isOpen,
  onClose,
}: SheetControlProps & { user: UserName }): ReactElement {
  const { t } = useTranslation();
  const { blockUser } = useBlockActions();
  const [isSending, setIsSending] = useState(false);

  async function confirmBlock(): Promise<void> {
    setIsSending(true);
    await blockUser(user);
    setIsSending(false);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("moderation.block.title", { name: user.display_name })}
      confirmLabel={t("moderation.block.confirm")}
      isLoading={isSending}
      onConfirm={confirmBlock}
    >
      <IconNote icon={ClipboardX} tone="danger" text={t("moderation.block.consequences.orders")} />
      <IconNote icon={BellOff} text={t("moderation.block.consequences.reason")} />
      <IconNote icon={MessageSquareText} text={t("moderation.block.consequences.reviews")} />
    </ConfirmSheet>
  );
}
