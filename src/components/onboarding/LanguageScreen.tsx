import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";
import { Button } from "@/components/ui/Button";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { OptionList } from "@/components/ui/OptionList";
import { Heading, Text } from "@/components/ui/Text";
import { LANGUAGE_OPTIONS, useLanguage } from "@/i18n/languages";
import { useAppDispatch } from "@/store/hooks";
import { languageSelected } from "@/store/preferencesSlice";

/** The height of everything on the screen but the hero's padding and the logo. */
const FIXED_CONTENT_HEIGHT = 620;

export function LanguageScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const spareHeight = useWindowDimensions().height - FIXED_CONTENT_HEIGHT;
  const logoSize = spareHeight > 88 ? 88 : 52;

  return (
    <HeroScreen
      hero={
        <YStack
          alignItems="center"
          gap={8}
          paddingVertical={Math.max(0, (spareHeight - logoSize) / 2.5)}
        >
          <Image
            source={require("../../../assets/logo.png")}
            accessibilityLabel=""
            style={{ width: logoSize, height: logoSize }}
          />
          <Heading level={1} variant={spareHeight > 0 ? "display" : "title"} color="$onBrand">
            Yaqin Usta
          </Heading>
          <Text color="$onBrand" textAlign="center">
            {t("auth.tagline")}
          </Text>
        </YStack>
      }
      footer={
        <Button label={t("common.continue")} onPress={() => dispatch(languageSelected(language))} />
      }
    >
      <Heading marginTop={spareHeight > 0 ? 12 : 0}>{t("auth.chooseLanguage")}</Heading>
      <OptionList
        label={t("auth.chooseLanguage")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => void i18n.changeLanguage(value)}
      />
    </HeroScreen>
  );
}
