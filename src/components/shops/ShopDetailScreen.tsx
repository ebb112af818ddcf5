import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useShopDetails } from "@/features/shops/useShopDetails";
import type { RootScreenProps } from "@/routes";
import { TILE_GRADIENTS } from "@/theme/colors";
import { ShopDetails } from "./ShopDetails";

export function ShopDetailScreen({
  navigation,
  route,
}: RootScreenProps<"ShopDetail">): ReactElement {
  const { t } = useTranslation();
  const { shop, isNotFound, loadState } = useShopDetails(route.params.shopId, route.params.shop);
  const goBack = () => navigation.goBack();

  if (shop && !isNotFound) {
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
      {isNotFound && (
        <EmptyState
          icon={Store}
          gradient={TILE_GRADIENTS.slate}
          title={t("shops.gone.title")}
          message={t("shops.gone.message")}
        >
          <Button label={t("common.back")} onPress={goBack} />
        </EmptyState>
      )}
      {!isNotFound && (
        <LoadPlaceholder state={loadState}>
          <Skeleton>
            <SkeletonBlock width="65%" height={26} />
            <SkeletonBlock width="40%" />
            <SkeletonBlock height={148} marginTop={8} />
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="55%" />
          </Skeleton>
        </LoadPlaceholder>
      )}
    </Screen>
  );
}
