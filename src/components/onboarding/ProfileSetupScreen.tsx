import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import { useProfileSetupForm } from "../../features/account/useProfileSetupForm";
import { useSignOut } from "../../features/session/useSignOut";
import { SwitchField } from "../form/SwitchField";
import { TextField } from "../form/TextField";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { PageIntro } from "../ui/PageIntro";
import { Screen } from "../ui/Screen";

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm, isSubmitting, error } = useProfileSetupForm();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen
      header={
        <XStack justifyContent="flex-end">
          <Button
            label={t("settings.signOut.label")}
            variant="link"
            size="small"
            isLoading={isSigningOut}
            onPress={signOut}
          />
        </XStack>
      }
      footer={<Button label={t("common.continue")} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <PageIntro title={t("auth.profile.title")}>{t("auth.profile.description")}</PageIntro>
      <TextField
        control={control}
        name="displayName"
        label={t("auth.profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
      <Card>
        <SwitchField
          control={control}
          name="offersServices"
          label={t("settings.offerServices")}
          description={t("settings.offerServicesHint")}
        />
      </Card>
      <FailureBanner error={error} />
    </Screen>
  );
}
