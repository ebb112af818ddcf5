import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import ClipboardX from "lucide-react-native/icons/clipboard-x";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONSTRAINTS } from "@/api/generated/constraints";
import type { Account } from "@/api/generated/endpoints";
import { TextField } from "@/components/form/TextField";
import { CodeEntryForm } from "@/components/onboarding/CodeEntryForm";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconNote } from "@/components/ui/IconNote";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { useAccount } from "@/features/account/useAccount";
import { useDeletionCode, useDeletionWordForm } from "@/features/settings/useAccountDeletion";
import { GAP } from "@/theme/metrics";

function Consequences({ hasWorkerProfile }: { hasWorkerProfile: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section>
        <Heading>{t("settings.deletion.erased")}</Heading>
        <IconNote
          icon={UserRoundX}
          tone="danger"
          text={t("settings.deletion.consequences.account")}
        />
        {hasWorkerProfile && (
          <IconNote
            icon={BriefcaseBusiness}
            tone="danger"
            text={t("settings.deletion.consequences.workerProfile")}
          />
        )}
        <IconNote
          icon={ClipboardX}
          tone="danger"
          text={t("settings.deletion.consequences.orders")}
        />
      </Section>
      <Section paddingBottom={GAP}>
        <Heading>{t("settings.deletion.retained")}</Heading>
        <IconNote icon={MessageSquareText} text={t("settings.deletion.consequences.reviews")} />
        <Text variant="caption">{t("standing.retention")}</Text>
      </Section>
    </>
  );
}

function WordStep({ account, onCodeSent }: { account: Account; onCodeSent(): void }): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm, isSubmitting, error } = useDeletionWordForm(
    account.phone,
    onCodeSent,
  );

  return (
    <Screen
      header={<ScreenHeader title={t("settings.deletion.title")} />}
      footer={
        <>
          <FailureBanner error={error} />
          <Button
            label={t("auth.phone.submit")}
            variant="danger"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="$textSecondary">{t("settings.deletion.warning")}</Text>
      <Consequences hasWorkerProfile={account.has_worker_profile} />
      <TextField
        control={control}
        name="word"
        label={t("settings.deletion.wordLabel", { word: t("settings.deletion.word") })}
        hint={t("settings.deletion.wordHint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}

/** A code that the phone fills in by itself must not delete the account, so a button submits it. */
function CodeStep({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const entry = useDeletionCode(phone);

  return (
    <Screen
      header={<ScreenHeader title={t("settings.deletion.title")} />}
      footer={
        <Button
          label={t("settings.deletion.submit")}
          variant="danger"
          isDisabled={entry.code.length < CONSTRAINTS.AccountDeletion.code.minLength}
          isLoading={entry.isSubmitting}
          onPress={() => entry.submitCode(entry.code)}
        />
      }
    >
      <CodeEntryForm phone={phone} entry={entry} submitsWhenComplete={false} />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement | null {
  const account = useAccount();
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (!account) return null;

  return isCodeSent ? (
    <CodeStep phone={account.phone} />
  ) : (
    <WordStep account={account} onCodeSent={() => setIsCodeSent(true)} />
  );
}
