import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { isPaused, type ListedWorker } from "@/features/workers/listedWorker";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import type { WorkerContact } from "@/store/recentCallsSlice";

export function WorkerProfileFooter({
  worker,
  isSelf,
}: {
  worker: WorkerContact & ListedWorker;
  isSelf: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const callWorker = useWorkerCall();
  const size = useIsNarrowScreen() ? "small" : "large";

  if (isSelf)
    return (
      <Button
        label={t("workerSetup.editTitle")}
        icon={Pencil}
        variant="soft"
        onPress={() => navigation.navigate("WorkerSetup")}
      />
    );
  if (!worker.phone) {
    return (
      <Button
        label={t("orders.prompt.title.callBack")}
        icon={PhoneIncoming}
        isDisabled={isPaused(worker)}
        onPress={() => dispatch(orderPromptOpened({ worker, reason: "callBack" }))}
      />
    );
  }
  return (
    <XStack gap={8}>
      {!isPaused(worker) && (
        <XStack flex={1}>
          <Button
            label={t("orders.recordShort")}
            variant="soft"
            size={size}
            isFlexible
            onPress={() => dispatch(orderPromptOpened({ worker, reason: "record" }))}
          />
        </XStack>
      )}
      <XStack minWidth="46%" flexGrow={isPaused(worker) ? 1 : 0}>
        <Button
          label={t("workers.call")}
          icon={Phone}
          size={size}
          isFlexible
          onPress={() => callWorker(worker)}
        />
      </XStack>
    </XStack>
  );
}
