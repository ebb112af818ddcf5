import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Heading, Text } from "../ui/Text";

const SECTIONS = ["service", "stored"] as const;

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("settings.legal")} />}>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Heading>{t(`legal.${section}.title`)}</Heading>
          <Text>{t(`legal.${section}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
