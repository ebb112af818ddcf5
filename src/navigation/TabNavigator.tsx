import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { LucideIcon } from "lucide-react-native";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OrderPromptSheet } from "@/components/orders/OrderPromptSheet";
import { OrdersScreen } from "@/components/orders/OrdersScreen";
import { HomeScreen } from "@/components/search/HomeScreen";
import { ResultsScreen } from "@/components/search/ResultsScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { ShopsScreen } from "@/components/shops/ShopsScreen";
import { TabBar } from "@/components/ui/TabBar";
import { WorkScreen } from "@/components/work/WorkScreen";
import { useAccount } from "@/features/account/useAccount";
import { useOrderBadges } from "@/features/orders/useOrderSummary";
import { useSessionEffects } from "@/features/startup/useSessionEffects";
import type { SearchStackParams, TabParams } from "@/routes";

const Tab = createBottomTabNavigator<TabParams>();
const SearchStack = createNativeStackNavigator<SearchStackParams>();

function SearchNavigator(): ReactElement {
  return (
    <SearchStack.Navigator screenOptions={{ headerShown: false }}>
      <SearchStack.Screen name="Home" component={HomeScreen} />
      <SearchStack.Screen name="Results" component={ResultsScreen} />
    </SearchStack.Navigator>
  );
}

function buildTabOptions(
  title: string,
  IconComponent: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <IconComponent color={color} size={size} />,
    tabBarBadge: badgeCount || undefined,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isWorker = useAccount()?.has_worker_profile;
  const badges = useOrderBadges();
  useSessionEffects();

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen
          name="Search"
          component={SearchNavigator}
          options={buildTabOptions(t("tabs.search"), Search)}
        />
        <Tab.Screen
          name="Shops"
          component={ShopsScreen}
          options={buildTabOptions(t("tabs.shops"), Store)}
        />
        <Tab.Screen
          name="Orders"
          component={OrdersScreen}
          options={buildTabOptions(t("tabs.orders"), ClipboardList, badges.orders)}
        />
        {isWorker && (
          <Tab.Screen
            name="Work"
            component={WorkScreen}
            options={buildTabOptions(t("tabs.work"), BriefcaseBusiness, badges.work)}
          />
        )}
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={buildTabOptions(t("tabs.settings"), Settings)}
        />
      </Tab.Navigator>
      <OrderPromptSheet />
    </>
  );
}
