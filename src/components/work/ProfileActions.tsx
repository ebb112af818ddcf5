import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import Eye from "lucide-react-native/icons/eye";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetWorkerQuery, type WorkerDetails } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useWorkerSharing } from "@/features/sharing/useSharing";

/** Share and "View as a client", for a profile that clients can open. */
export function ProfileActions({ workerId }: { workerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const worker = useGetWorkerQuery({ id: workerId }, { refetchOnMountOrArgChange: false }).data;

  return (
    <XStack justifyContent="space-around" flexWrap="wrap" columnGap={12}>
      {worker ? (
        <ShareWorkerButton worker={worker} />
      ) : (
        // The link is not known yet. My card loads it, and shows a failure to do so.
        <ShareButton onPress={() => navigation.navigate("MyCard")} />
      )}
      <Button
        label={t("work.viewAsClient")}
        icon={isNarrow ? undefined : Eye}
        variant="link"
        size="small"
        onPress={() => navigation.navigate("WorkerProfile", { workerId })}
      />
    </XStack>
  );
}

function ShareWorkerButton({ worker }: { worker: WorkerDetails }): ReactElement {
  return <ShareButton onPress={useWorkerSharing(worker).shareWorker} />;
}

function ShareButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const icon = useIsNarrowScreen() ? undefined : Share2;
  return (
    <Button label={t("work.share")} icon={icon} variant="link" size="small" onPress={onPress} />
  );
}
