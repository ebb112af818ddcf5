import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { Avatar } from "@/components/ui/Avatar";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { Section } from "@/components/ui/Section";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { useProfileSetupForm } from "@/features/account/useProfileSetupForm";
import { useSignOut } from "@/features/session/useSignOut";
import { PILL_RADIUS } from "@/theme/metrics";
import { BrandBar } from "./BrandBar";
import { HeroIntro } from "./HeroIntro";

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm, isSubmitting, error } = useProfileSetupForm();
  const { signOut, isSigningOut } = useSignOut();
  const displayName = useWatch({ control, name: "displayName" });
  const isShortScreen = useIsShortScreen();

  return (
    <HeroScreen
      hero={
        <>
          <BrandBar>
            <Button
              label={t("settings.signOut.label")}
              variant="onBrand"
              size="small"
              isLoading={isSigningOut}
              onPress={signOut}
            />
          </BrandBar>
          {!isShortScreen && (
            <YStack
              alignSelf="flex-start"
              marginTop={4}
              borderRadius={PILL_RADIUS}
              borderWidth={2}
              borderColor="$onBrand"
            >
              <Avatar name={displayName.trim()} size={64} />
            </YStack>
          )}
          <HeroIntro title={t("auth.profile.title")} description={t("auth.profile.description")} />
        </>
      }
      footer={<Button label={t("common.continue")} isLoading={isSubmitting} onPress={submitForm} />}
    >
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
      <Section marginTop={8}>
        <SwitchField
          control={control}
          name="offersServices"
          label={t("settings.offerServices")}
          description={t("settings.offerServicesHint")}
        />
      </Section>
      <FailureBanner error={error} />
    </HeroScreen>
  );
}
