import { StackActions, useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TargetPreview } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { listTargetLinks, type TargetLink } from "@/features/moderation/targetLinks";
import type { RootStackParams } from "@/routes";

export function TargetLinks({ preview }: { preview: TargetPreview }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUserId =
    useRoute<RouteProp<RootStackParams, "Moderation" | "ModeratedUser">>().params?.userId;
  const links = listTargetLinks(preview).filter((link) => link.id !== openUserId);
  if (links.length === 0) return null;

  function openLink({ name, id }: TargetLink): void {
    if (name === "profile") navigation.navigate("WorkerProfile", { workerId: id });
    else if (name === "shop") navigation.navigate("ShopDetail", { shopId: id });
    else navigation.dispatch(StackActions.push("ModeratedUser", { userId: id }));
  }

  return (
    <XStack
      columnGap={20}
      flexWrap="wrap"
      marginBottom={-10}
      borderTopWidth={1}
      borderColor="$border"
    >
      {links.map((link) => (
        <Button
          key={link.name}
          label={t(`moderation.links.${link.name}`)}
          variant="link"
          size="small"
          onPress={() => openLink(link)}
        />
      ))}
    </XStack>
  );
}
