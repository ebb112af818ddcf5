import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import ClipboardX from "lucide-react-native/icons/clipboard-x";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import { CONSTRAINTS } from "@/api/generated/constraints";
import type { Account } from "@/api/generated/endpoints";
import { TextField } from "@/components/form/TextField";
import { CodeEntryForm } from "@/components/onboarding/CodeEntryForm";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/features/account/useAccount";
import { useDeletionCode, useDeletionWordForm } from "@/features/settings/useAccountDeletion";
import { GAP } from "@/theme/metrics";

const CONSEQUENCES = [
  { name: "account", icon: UserRoundX },
  { name: "workerProfile", icon: BriefcaseBusiness },
  { name: "orders", icon: ClipboardX },
  { name: "reviews", icon: MessageSquareText },
] as const;

function WordStep({ account, onCodeSent }: { account: Account; onCodeSent(): void }): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm, isSubmitting, error } = useDeletionWordForm(
    account.phone,
    onCodeSent,
  );
  const consequences = CONSEQUENCES.filter(
    ({ name }) => name !== "workerProfile" || account.has_worker_profile,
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
      <Section gap={14} paddingBottom={12}>
        {consequences.map(({ name, icon }) => (
          <XStack key={name} gap={GAP}>
            <IconTile icon={icon} size={34} tone="danger" />
            <Text flex={1}>{t(`settings.deletion.consequences.${name}`)}</Text>
          </XStack>
        ))}
        <XStack gap={GAP}>
          <IconTile icon={ShieldAlert} size={34} tone="neutral" />
          <Text flex={1}>{t("standing.retention")}</Text>
        </XStack>
      </Section>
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
