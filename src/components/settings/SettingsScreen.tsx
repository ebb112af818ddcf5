import { useNavigation } from "@react-navigation/native";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import Heart from "lucide-react-native/icons/heart";
import Languages from "lucide-react-native/icons/languages";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../features/account/useAccount";
import { useSignOut } from "../../features/session/useSignOut";
import { LANGUAGE_NAMES, useLanguage } from "../../i18n/languages";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListGroup, ListRow } from "../ui/ListGroup";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/ScreenHeader";
import { LanguageSheet } from "./LanguageSheet";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const language = useLanguage();
  const { signOut, isSigningOut } = useSignOut();
  const [openSheet, setOpenSheet] = useState<"language" | "signOut" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<TabHeader title={t("tabs.settings")} />}>
      <ListGroup>
        <ListRow
          icon={BriefcaseBusiness}
          label={t(
            account?.has_worker_profile ? "workerSetup.editTitle" : "settings.offerServices",
          )}
          onPress={() => navigation.navigate("WorkerSetup")}
        />
        <ListRow
          icon={Languages}
          label={t("settings.language")}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet("language")}
        />
        <ListRow
          icon={Heart}
          label={t("workers.saved.title")}
          onPress={() => navigation.navigate("SavedWorkers")}
        />
        <ListRow
          icon={ShieldCheck}
          label={t("settings.legal")}
          onPress={() => navigation.navigate("Legal")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t("settings.signOut.label")}
          trailingIcon={null}
          onPress={() => setOpenSheet("signOut")}
        />
      </ListGroup>
      <LanguageSheet isOpen={openSheet === "language"} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === "signOut"}
        onClose={closeSheet}
        title={t("settings.signOut.title")}
        description={t("settings.signOut.description")}
        confirmLabel={t("settings.signOut.label")}
        isLoading={isSigningOut}
        onConfirm={signOut}
      />
    </Screen>
  );
}
