import Reply from "lucide-react-native/icons/reply";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { REPLY_LIMITS, useReplyForm } from "../../features/reviews/useReplyForm";
import { TextField } from "../form/TextField";
import { FailureBanner } from "../ui/Banner";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";

export function ReplyButton({ reviewId }: { reviewId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const { control, submit, isSubmitting, error, hasText } = useReplyForm(reviewId, close);

  return (
    <>
      <Button
        label={t("reviews.reply.open")}
        icon={Reply}
        variant="outline"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={close}
        isDismissLocked={hasText}
        title={t("reviews.reply.title")}
        description={t("reviews.reply.description")}
      >
        <TextField
          control={control}
          name="text"
          label={t("reviews.reply.field")}
          characterLimit={REPLY_LIMITS.maxLength}
          multiline
        />
        <FailureBanner error={error} />
        <Button label={t("reviews.reply.submit")} isLoading={isSubmitting} onPress={submit} />
        <Button label={t("common.cancel")} variant="plain" size="small" onPress={close} />
      </BottomSheet>
    </>
  );
}
