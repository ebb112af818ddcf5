import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Gavel from "lucide-react-native/icons/gavel";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import LogOut from "lucide-react-native/icons/log-out";
import Moon from "lucide-react-native/icons/moon";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetListCountsQuery, useGetStandingQuery } from "@/api/generated/endpoints";
import { StandingNotice } from "@/components/moderation/StandingNotice";
import type { SheetControlProps } from "@/components/ui/BottomSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useShowSheet } from "@/components/ui/SheetHost";
import { useAccount } from "@/features/account/useAccount";
import { useSignOut } from "@/features/session/useSignOut";
import { useNotificationSetting } from "@/features/settings/useNotificationSetting";
import { useLanguage, useLanguageNames } from "@/i18n/languages";
import { useAppSelector } from "@/store/hooks";
import { AppearanceSheet } from "./AppearanceSheet";
import { LanguageSheet } from "./LanguageSheet";
import { NameSheet } from "./NameSheet";
import { NotificationSheet } from "./NotificationSheet";
import { AccountCard, OfferServicesCard } from "./SettingsCards";
import { SupportSheet } from "./SupportSheet";

type SheetName = "language" | "appearance" | "notifications" | "support" | "signOut";

function formatCount(count: number | undefined): string | undefined {
  return count ? String(count) : undefined;
}

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const language = useLanguage();
  const languageNames = useLanguageNames();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const notifications = useNotificationSetting();
  const { signOut, isSigningOut } = useSignOut();
  const { data: counts } = useGetListCountsQuery();
  const { data: standing } = useGetStandingQuery();
  const showSheet = useShowSheet();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  if (!account) return null;

  function getSheetProps(name: SheetName): SheetControlProps {
    return { isOpen: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  return (
    <Screen header={<TabHeader title={t("tabs.settings")} />}>
      <AccountCard
        account={account}
        onPress={() => showSheet((props) => <NameSheet {...props} />)}
      />
      <StandingNotice />
      {!account.has_worker_profile && (
        <OfferServicesCard onPress={() => navigation.navigate("WorkerSetup")} />
      )}
      <ListGroup>
        {account.has_worker_profile && (
          <ListRow
            icon={BriefcaseBusiness}
            label={t("workerSetup.editTitle")}
            onPress={() => navigation.navigate("WorkerSetup")}
          />
        )}
        {account.role === "moderator" && (
          <ListRow
            icon={Flag}
            label={t("moderation.console.title")}
            onPress={() => navigation.navigate("Moderation")}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Languages}
          label={t("settings.language")}
          value={languageNames[language]}
          onPress={() => setOpenSheet("language")}
        />
        <ListRow
          icon={Moon}
          label={t("settings.appearance.title")}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet("appearance")}
        />
        <ListRow
          icon={Bell}
          label={t("settings.notifications.title")}
          {...(notifications.status === "notAllowed"
            ? { description: t("settings.notifications.notAllowed") }
            : { value: t(`settings.notifications.${notifications.status}`) })}
          onPress={() => setOpenSheet("notifications")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Heart}
          label={t("workers.saved.title")}
          value={formatCount(counts?.saved_worker_count)}
          onPress={() => navigation.navigate("SavedWorkers")}
        />
        <ListRow
          icon={PhoneOutgoing}
          label={t("orders.recentCalls.title")}
          onPress={() => navigation.navigate("RecentCalls")}
        />
        <ListRow
          icon={EyeOff}
          label={t("moderation.hidden.title")}
          value={formatCount(counts?.hide_count)}
          onPress={() => navigation.navigate("Hidden")}
        />
        <ListRow
          icon={Ban}
          label={t("moderation.blocked.title")}
          value={formatCount(counts?.block_count)}
          onPress={() => navigation.navigate("Blocked")}
        />
        {standing && standing.decisions.length > 0 && (
          <ListRow
            icon={Gavel}
            label={t("standing.title")}
            onPress={() => navigation.navigate("Standing")}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          label={t("settings.legal")}
          onPress={() => navigation.navigate("Legal")}
        />
        <ListRow
          icon={LifeBuoy}
          label={t("settings.support.title")}
          onPress={() => setOpenSheet("support")}
        />
        <ListRow
          icon={Info}
          label={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          label={t("settings.signOut.label")}
          trailingIcon={null}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon={Trash2}
          tone="danger"
          label={t("settings.deletion.title")}
          trailingIcon={null}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
      <LanguageSheet {...getSheetProps("language")} />
      <AppearanceSheet {...getSheetProps("appearance")} />
      <NotificationSheet {...getSheetProps("notifications")} setting={notifications} />
      <SupportSheet {...getSheetProps("support")} />
      <ConfirmSheet
        {...getSheetProps("signOut")}
        title={t("settings.signOut.title")}
        description={t("settings.signOut.description")}
        confirmLabel={t("settings.signOut.label")}
        isLoading={isSigningOut}
        onConfirm={signOut}
      />
    </Screen>
  );
}
