import { StackActions, useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { TargetPreview } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import type { RootStackParams } from "@/routes";

type TargetLink = {
  name: "profile" | "shop" | "account" | "author" | "client" | "worker";
  id: string;
};

/** A profile or shop that users cannot see has no screen, so only its account opens. */
function listLinks(preview: TargetPreview): (TargetLink | false | null)[] {
  const { id } = preview;
  switch (preview.type) {
    case "worker":
      return [preview.is_visible && { name: "profile", id }, { name: "account", id }];
    case "user":
      return [{ name: "account", id }];
    case "shop":
      return [preview.is_visible && { name: "shop", id }];
    case "review":
      return [
        preview.is_worker_active && { name: "profile", id: preview.worker.id },
        { name: "worker", id: preview.worker.id },
        preview.author && { name: "author", id: preview.author.id },
      ];
    case "order":
      return [
        { name: "client", id: preview.client.id },
        { name: "worker", id: preview.worker.id },
      ];
  }
}

export function TargetLinks({ preview }: { preview: TargetPreview }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUserId =
    useRoute<RouteProp<RootStackParams, "Moderation" | "ModeratedUser">>().params?.userId;
  const links = listLinks(preview)
    .filter((link) => !!link)
    .filter((link) => link.id !== openUserId);
  if (links.length === 0) return null;

  function openLink({ name, id }: TargetLink): void {
    if (name === "profile") navigation.navigate("WorkerProfile", { workerId: id });
    else if (name === "shop") navigation.navigate("ShopDetail", { shopId: id });
    else navigation.dispatch(StackActions.push("ModeratedUser", { userId: id }));
  }

  return (
    <XStack columnGap={20} flexWrap="wrap" marginVertical={-8} paddingHorizontal={10}>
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
