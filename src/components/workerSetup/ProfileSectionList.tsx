import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import Camera from "lucide-react-native/icons/camera";
import Clock from "lucide-react-native/icons/clock";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { formatWeeklyHours } from "@/features/hours/weeklyHours";
import { formatTradeNames } from "@/features/trades/trades";
import type { WorkerSection } from "@/features/workerSetup/sections";
import { useWorkerDraft } from "@/features/workerSetup/useWorkerDraft";
import { formatInteger } from "@/i18n/formatters";
import { OwnProfileLoader } from "./OwnProfileLoader";

const SECTION_ICONS: Record<WorkerSection, LucideIcon> = {
  photo: Camera,
  trades: Wrench,
  description: FileText,
  area: MapPin,
  hours: Clock,
  price: Banknote,
  phone: Phone,
};

function summarizeSections(t: TFunction, profile: OwnWorkerProfile): Record<WorkerSection, string> {
  const { working_hours: hours, price_from: price } = profile;
  const notSet = t("workerSetup.summary.notSet");
  return {
    photo: profile.photo_url ? t("workerSetup.summary.photo") : notSet,
    trades: formatTradeNames(t, profile.trades),
    description: profile.description,
    area: t("workerSetup.summary.area", { radius: profile.area_radius_km }),
    hours: hours ? formatWeeklyHours(t, hours) : notSet,
    price: price ? t("workers.priceFrom", { value: formatInteger(t, price) }) : notSet,
    phone: t(`workerSetup.summary.${profile.show_phone ? "phoneShown" : "phoneHidden"}`),
  };
}

export function ProfileSectionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t("workerSetup.editTitle");
  return (
    <OwnProfileLoader
      title={title}
      renderScreen={(profile) => (
        <Screen header={<ScreenHeader title={title} />}>
          <SectionRows profile={profile} />
          <ListGroup>
            <ListRow
              icon={Images}
              label={t("profile.workPhotos.editorTitle")}
              description={t("profile.workPhotos.emptyTitle")}
              onPress={() => navigation.navigate("WorkPhotos")}
            />
          </ListGroup>
        </Screen>
      )}
    />
  );
}

function SectionRows({ profile }: { profile: OwnWorkerProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasUnsavedChanges } = useWorkerDraft(profile);
  const summaries = summarizeSections(t, profile);
  const avatar = profile.photo_url ? (
    <Avatar name={null} photoUrl={profile.photo_url} size={34} />
  ) : undefined;

  return (
    <ListGroup>
      {(Object.keys(SECTION_ICONS) as WorkerSection[]).map((section) => (
        <ListRow
          key={section}
          icon={SECTION_ICONS[section]}
          leading={section === "photo" ? avatar : undefined}
          label={t(`workerSetup.sections.${section}`)}
          description={
            hasUnsavedChanges(section) ? t("workerSetup.summary.unsaved") : summaries[section]
          }
          descriptionLineCount={2}
          tone={hasUnsavedChanges(section) ? "warning" : undefined}
          onPress={() => navigation.navigate("WorkerSection", { section })}
        />
      ))}
    </ListGroup>
  );
}
