import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { Logo } from "@/components/ui/Logo";
import { Heading, Text } from "@/components/ui/Text";
import { toLocale, useLanguageChoice } from "@/i18n/languages";
import { useAppDispatch } from "@/store/hooks";
import { languageSelected } from "@/store/preferencesSlice";
import { LanguageOptions } from "./LanguageOptions";

/** The height of everything on the screen but the hero's padding and the logo. */
const FIXED_CONTENT_HEIGHT = 676;
/** On a shorter screen the tagline would push the last language under the footer. */
const MIN_TAGLINE_SCREEN_HEIGHT = 620;

export function LanguageScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const choice = useLanguageChoice();
  const { height } = useWindowDimensions();
  const spareHeight = height - FIXED_CONTENT_HEIGHT;
  const logoSize = spareHeight > 88 ? 88 : 52;

  return (
    <HeroScreen
      hero={
        <YStack
          alignItems="center"
          gap={8}
          paddingVertical={Math.max(0, (spareHeight - logoSize) / 2.5)}
        >
          <Logo size={logoSize} />
          <Heading level={1} variant={spareHeight > 0 ? "display" : "title"} color="$onBrand">
            Yaqin Usta
          </Heading>
          {height >= MIN_TAGLINE_SCREEN_HEIGHT && (
            <Text color="$onBrand" textAlign="center">
              {t("auth.tagline")}
            </Text>
          )}
        </YStack>
      }
      footer={
        <Button label={t("common.continue")} onPress={() => dispatch(languageSelected(choice))} />
      }
    >
      <Heading marginTop={spareHeight > 0 ? 12 : 0}>{t("auth.chooseLanguage")}</Heading>
      <LanguageOptions
        label={t("auth.chooseLanguage")}
        onChange={(newChoice) => void i18n.changeLanguage(toLocale(newChoice))}
      />
    </HeroScreen>
  );
}
