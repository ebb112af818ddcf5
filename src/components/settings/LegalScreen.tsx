import { XStack } from "@tamagui/stacks";
import Building2 from "lucide-react-native/icons/building-2";
import Camera from "lucide-react-native/icons/camera";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Database from "lucide-react-native/icons/database";
import Gavel from "lucide-react-native/icons/gavel";
import Handshake from "lucide-react-native/icons/handshake";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import Scale from "lucide-react-native/icons/scale";
import Share2 from "lucide-react-native/icons/share-2";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetSupportQuery } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { GAP } from "@/theme/metrics";
import { SupportSheet } from "./SupportSheet";

// These texts state the same facts as docs/privacy.md.
const SECTIONS = [
  { name: "service", icon: Handshake },
  { name: "rules", icon: Scale },
  { name: "moderation", icon: Gavel },
  { name: "stored", icon: Database },
  { name: "phone", icon: Phone },
  { name: "orders", icon: ClipboardList },
  { name: "location", icon: MapPin },
  { name: "photos", icon: Camera },
  { name: "figures", icon: ChartColumn },
  { name: "sharing", icon: Share2 },
  { name: "deletion", icon: Trash2 },
] as const;
const OPERATOR_SECTION = { name: "operator", icon: Building2 } as const;

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const operatorName = useGetSupportQuery().data?.operator_name;
  const sections = operatorName ? [...SECTIONS, OPERATOR_SECTION] : SECTIONS;

  return (
    <Screen header={<ScreenHeader title={t("settings.legal")} />}>
      {sections.map(({ name, icon }, index) => (
        <Section key={name} {...(index === 0 && { borderTopWidth: 0, paddingTop: 4 })}>
          <XStack alignItems="center" gap={GAP}>
            <IconTile icon={icon} size={34} />
            <Heading flex={1}>{t(`legal.${name}.title`)}</Heading>
          </XStack>
          {t(`legal.${name}.body`, { name: operatorName })
            .split("\n")
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Section>
      ))}
      <Button
        label={t("settings.support.title")}
        variant="soft"
        onPress={() => setIsSupportOpen(true)}
      />
      <SupportSheet isOpen={isSupportOpen} onClose={() => setIsSupportOpen(false)} />
    </Screen>
  );
}
