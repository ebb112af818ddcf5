import Reply from "lucide-react-native/icons/reply";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import type { SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { useShowSheet } from "@/components/ui/SheetHost";
import { REPLY_LIMITS, useReplyForm } from "@/features/reviews/useReplyForm";

export function ReplyButton({ reviewId }: { reviewId: string }): ReactElement {
  const { t } = useTranslation();
  const showSheet = useShowSheet();

  return (
    <Button
      label={t("reviews.reply.open")}
      icon={Reply}
      variant="outline"
      size="small"
      onPress={() => showSheet((props) => <ReplySheet {...props} reviewId={reviewId} />)}
    />
  );
}

function ReplySheet({
  reviewId,
  isOpen,
  onClose,
}: SheetControlProps & { reviewId: string }): ReactElement {
  const { t } = useTranslation();
  const form = useReplyForm(reviewId, onClose);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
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
  );
}
