import { XStack, YStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import CircleCheck from "lucide-react-native/icons/circle-check";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Languages from "lucide-react-native/icons/languages";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasFailureCode } from "@/api/failures";
import { PhoneField } from "@/components/form/PhoneField";
import { LanguageSheet } from "@/components/settings/LanguageSheet";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { usePhoneForm } from "@/features/auth/usePhoneForm";
import { TRADE_STYLES, TRADES } from "@/features/trades/trades";
import { useLanguage, useLanguageNames } from "@/i18n/languages";
import type { RootScreenProps } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { FONT_FAMILIES } from "@/theme/fonts";
import { GAP } from "@/theme/metrics";
import { BrandBar } from "./BrandBar";
import { HeroIntro } from "./HeroIntro";
import { UpdateNotice } from "./UpdateNotice";

const BENEFITS = [
  { name: "nearby", icon: MapPin },
  { name: "reviews", icon: Camera },
  { name: "noCommission", icon: HandCoins },
] as const;

export function PhoneScreen({ navigation }: RootScreenProps<"Phone">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const languageNames = useLanguageNames();
  const endReason = useAppSelector((state) => state.session.endReason);
  const { control, submitForm, isSubmitting, error, skipRequest } = usePhoneForm();
  const isShortScreen = useIsShortScreen();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <HeroScreen
      hero={
        <>
          <BrandBar>
            <Button
              label={languageNames[language]}
              icon={Languages}
              variant="onBrand"
              size="small"
              onPress={() => setIsLanguageSheetOpen(true)}
            />
          </BrandBar>
          {!isShortScreen && <TradeTiles />}
          <HeroIntro title={t("auth.phone.title")} description={t("auth.phone.description")} />
        </>
      }
      footer={
        <Button label={t("auth.phone.submit")} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      {endReason === "expired" && <Banner tone="warning" message={t("errors.unauthenticated")} />}
      {endReason === "deleted" && (
        <Banner tone="success" icon={CircleCheck} message={t("settings.deletion.done")} />
      )}
      <PhoneField
        control={control}
        name="phone"
        label={t("auth.phone.label")}
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submitForm}
        style={{ fontFamily: FONT_FAMILIES.heading, fontSize: 20, letterSpacing: 0.4 }}
      />
      {hasFailureCode(error, "update_required") ? (
        <UpdateNotice />
      ) : (
        <FailureBanner error={error} />
      )}
      {skipRequest && (
        <Button
          label={t("auth.phone.haveCode")}
          variant="soft"
          size="small"
          onPress={skipRequest}
        />
      )}
      <YStack alignItems="flex-start">
        <Text variant="caption">{t("auth.phone.consent")}</Text>
        <Button
          label={t("settings.legal")}
          variant="link"
          size="small"
          onPress={() => navigation.navigate("Legal")}
        />
      </YStack>
      <BenefitList />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </HeroScreen>
  );
}

function TradeTiles(): ReactElement {
  const tileCount = useIsNarrowScreen() ? 5 : 6;
  return (
    <XStack aria-hidden justifyContent="space-between" marginVertical={4}>
      {TRADES.slice(0, tileCount).map((trade) => (
        <YStack
          key={trade}
          borderRadius={16}
          borderWidth={2}
          borderColor="$onBrand"
          backgroundColor="$onBrand"
        >
          <IconTile {...TRADE_STYLES[trade]} />
        </YStack>
      ))}
    </XStack>
  );
}

function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={16} paddingTop={20} borderTopWidth={1} borderColor="$border">
      {BENEFITS.map(({ name, icon }) => (
        <XStack key={name} alignItems="center" gap={GAP}>
          <IconTile icon={icon} />
          <YStack flex={1}>
            <Text variant="bodyStrong">{t(`auth.benefits.${name}.title`)}</Text>
            <Text variant="caption">{t(`auth.benefits.${name}.text`)}</Text>
          </YStack>
        </XStack>
      ))}
    </YStack>
  );
}
