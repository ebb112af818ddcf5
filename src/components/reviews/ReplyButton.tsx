import Reply from "lucide-react-native/icons/reply";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { REPLY_LIMITS, useReplyForm } from "@/features/reviews/useReplyForm";

export function ReplyButton({ reviewId }: { reviewId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const form = useReplyForm(reviewId, closeSheet);

  return (
    <>
      <Button
        label={t("reviews.reply.open")}
        icon={Reply}
        variant="outline"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={closeSheet}
        submitLabel={t("reviews.reply.submit")}
        title={t("reviews.reply.title")}
        description={t("reviews.reply.description")}
      >
        <TextField
          control={form.control}
          name="text"
          label={t("reviews.reply.field")}
          characterLimit={REPLY_LIMITS.maxLength}
          submitError={form.error}
          multiline
        />
      </FormSheet>
    </>
  );
}
