import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { TextField } from "@/components/form/TextField";
import { LanguageSheet } from "@/components/settings/LanguageSheet";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { usePhoneForm } from "@/features/auth/usePhoneForm";
import { LANGUAGE_NAMES, useLanguage } from "@/i18n/languages";
import type { RootScreenProps } from "@/routes";
import { FONT_FAMILIES } from "@/theme/fonts";

export function PhoneScreen({ navigation }: RootScreenProps<"Phone">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, submitForm, isSubmitting, error } = usePhoneForm();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen
      header={
        <XStack justifyContent="flex-end">
          <Button
            label={LANGUAGE_NAMES[language]}
            icon={Languages}
            variant="outline"
            size="small"
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </XStack>
      }
      footer={
        <Button label={t("auth.phone.submit")} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <PageIntro title={t("auth.phone.title")}>{t("auth.phone.description")}</PageIntro>
      <TextField
        control={control}
        name="phone"
        label={t("auth.phone.label")}
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
        style={{ fontFamily: FONT_FAMILIES.heading, fontSize: 20, letterSpacing: 0.4 }}
      />
      <FailureBanner error={error} />
      <YStack alignItems="flex-start">
        <Text variant="caption">{t("auth.phone.consent")}</Text>
        <Button
          label={t("settings.legal")}
          variant="link"
          size="small"
          onPress={() => navigation.navigate("Legal")}
        />
      </YStack>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Screen>
  );
}
