import { XStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { OtpField } from "@/components/form/OtpField";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { PageIntro } from "@/components/ui/PageIntro";
import { Text } from "@/components/ui/Text";
import type { CodeEntry } from "@/features/auth/useCodeEntry";
import { TOUCH_TARGET } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { formatInlinePhone } from "@/utils/phone";

interface CodeEntryFormProps {
  phone: string;
  entry: CodeEntry;
  /** False when a button of the screen submits the code. */
  submitsWhenComplete?: boolean;
  /** Stands beside the resend control. */
  secondaryAction?: ReactNode;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function CodeEntryForm({
  phone,
  entry,
  submitsWhenComplete = true,
  secondaryAction,
}: CodeEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <>
      <PageIntro title={t("auth.code.title")}>
        {t("auth.code.sentTo")} <Text variant="bodyStrong">{formatInlinePhone(phone)}</Text>
      </PageIntro>
      <OtpField
        value={entry.code}
        onChange={entry.setCode}
        onComplete={(code) => submitsWhenComplete && entry.submitCode(code)}
      />
      <FailureBanner error={entry.error} />
      {submitsWhenComplete && entry.isSubmitting && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
      )}
      {submitsWhenComplete && entry.canRetry && (
        <Button label={t("common.retry")} onPress={() => entry.submitCode(entry.code)} />
      )}
      <XStack
        minHeight={TOUCH_TARGET}
        alignItems="center"
        justifyContent="space-between"
        columnGap={12}
        flexWrap="wrap"
      >
        {entry.resendSecondsLeft > 0 ? (
          <Text color="$textSecondary">
            {t("auth.code.resendIn", { time: formatCountdown(entry.resendSecondsLeft) })}
          </Text>
        ) : (
          <Button
            label={t("auth.code.resend")}
            variant="link"
            size="small"
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
        {secondaryAction}
      </XStack>
    </>
  );
}
