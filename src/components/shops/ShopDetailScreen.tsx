import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShopDetails } from "../../features/shops/useShopDetails";
import type { RootScreenProps } from "../../routes";
import { TILE_GRADIENTS } from "../../theme/colors";
import { ContentMenuButton } from "../moderation/ContentMenuButton";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { LoadPlaceholder } from "../ui/LoadPlaceholder";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { CardListSkeleton } from "../ui/Skeleton";
import { ShopDetails } from "./ShopDetails";

export function ShopDetailScreen({
  navigation,
  route,
}: RootScreenProps<"ShopDetail">): ReactElement {
  const { t } = useTranslation();
  const { shop, isGone, loadState } = useShopDetails(route.params.shopId, route.params.shop);
  const goBack = () => navigation.goBack();

  if (shop && !isGone) {
    const menu = (
      <ContentMenuButton
        target={{ type: "shop", id: shop.id, name: shop.name }}
        onHidden={goBack}
      />
    );
    return <ShopDetails shop={shop} header={<ScreenHeader actions={menu} />} />;
  }

  return (
    <Screen header={<ScreenHeader />}>
      {isGone && (
        <EmptyState
          icon={Store}
          gradient={TILE_GRADIENTS.slate}
          title={t("shops.gone.title")}
          message={t("shops.gone.message")}
        >
          <Button label={t("common.back")} onPress={goBack} />
        </EmptyState>
      )}
      {!isGone && (
        <LoadPlaceholder state={loadState}>
          <CardListSkeleton count={3} />
        </LoadPlaceholder>
      )}
    </Screen>
  );
}
