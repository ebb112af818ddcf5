import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Shop } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { useAccount } from "@/features/account/useAccount";
import { toShopFields } from "@/features/shops/shopForm";

function getMissingDetails({ phone, hours }: Shop): "phoneAndHours" | "phone" | "hours" | null {
  if (!phone) return hours ? "phone" : "phoneAndHours";
  return hours ? null : "hours";
}

/** Opens the shop's form. Its label names what the shop lacks. */
export function ShopEditButton({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useAccount()?.role === "moderator";
  const missingDetails = getMissingDetails(shop);
  const editLabel = t(isModerator ? "shops.suggestions.edit" : "shops.form.suggest");

  return (
    <Button
      label={missingDetails ? t(`shops.form.add.${missingDetails}`) : editLabel}
      icon={missingDetails ? Plus : Pencil}
      variant={missingDetails ? "soft" : "outline"}
      size="small"
      onPress={() =>
        navigation.navigate("ShopForm", { shop: { id: shop.id, fields: toShopFields(shop) } })
      }
    />
  );
}
