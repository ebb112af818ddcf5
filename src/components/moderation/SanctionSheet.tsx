import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import type { SheetControlProps } from "@/components/ui/BottomSheet";
import { useShowSheet } from "@/components/ui/SheetHost";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import type { DecisionRequest, Sanction } from "@/features/moderation/decisionRequests";
import { useSanctionForm } from "@/features/moderation/useSanctionForm";
import { ReasonField } from "./ReasonField";

function SanctionSheet({
  request: { input, name },
  isOpen,
  onClose,
}: SheetControlProps & { request: DecisionRequest }): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const form = useSanctionForm(input, onClose);
  const prefix = `moderation.sanctions.${input.action as Sanction}` as const;
  const values = { name: name ?? t("common.deletedUser"), total: input.review_ids?.length };

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${prefix}.title`, values)}
      description={t(`${prefix}.description`, values)}
      submitLabel={t(`${prefix}.confirm`)}
      submitVariant={input.action === "require_edit" ? "primary" : "danger"}
    >
      <ReasonField control={form.control} name="reason" labelPrefix="standing.reasons" />
      <TextField
        control={form.control}
        name="comment"
        label={t("moderation.sanctions.comment")}
        hint={t("moderation.sanctions.commentHint")}
        characterLimit={CONSTRAINTS.ModerationDecisionInput.comment.maxLength}
        multiline
        style={isShortScreen && { minHeight: 64 }}
      />
    </FormSheet>
  );
}

/** The function asks for the reason of a decision against a person, and keeps its identity. */
export function useSanctionSheet(): (request: DecisionRequest) => void {
  const showSheet = useShowSheet();
  return useCallback(
    (request) => showSheet((props) => <SanctionSheet {...props} request={request} />),
    [showSheet],
  );
}
