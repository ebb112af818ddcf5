import { useNavigation } from "@react-navigation/native";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import type { ShopSearch } from "@/features/shops/useShopSearch";

/** Offers to remove the narrowest filter. */
export function NoShopsState({ search }: { search: ShopSearch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = {
    open: () => search.setIsOpenOnly(false),
    type: () => search.setType(undefined),
    location: () => navigation.navigate("LocationPicker"),
  };
  const widerFilter = search.type ? "type" : "location";
  const filter = search.isOpenOnly ? "open" : widerFilter;

  return (
    <EmptyState
      {...(search.type ? SHOP_TYPE_STYLES[search.type] : { icon: Store })}
      title={t(`shops.empty.${filter}.title`)}
      message={t(`shops.empty.${filter}.message`)}
    >
      <Button label={t(`shops.empty.${filter}.action`)} onPress={actions[filter]} />
      {filter !== "open" && (
        <Button
          label={t("shops.form.addTitle")}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate("ShopForm", {})}
        />
      )}
    </EmptyState>
  );
}
