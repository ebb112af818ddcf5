import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen } from "@/components/ui/Screen";
import { useProfileSetupForm } from "@/features/account/useProfileSetupForm";
import { useSignOut } from "@/features/session/useSignOut";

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
        submitError={error}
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
