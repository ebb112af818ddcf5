import { useEffect, useState, type ReactElement } from "react";
import { useAccount } from "@/features/account/useAccount";
import type { RootScreenProps } from "@/routes";
import { ProfileSectionList } from "./ProfileSectionList";
import { SetupSteps } from "./SetupSteps";

/** The steps for a new worker, and the list of sections for an existing one. */
export function WorkerSetupScreen({
  navigation,
  route,
}: RootScreenProps<"WorkerSetup">): ReactElement {
  const wasInterrupted = route.params?.wasInterrupted ?? false;
  // Fixed at mount, so that the steps stay in place when publishing creates the profile.
  const [isEditing] = useState(useAccount()?.has_worker_profile ?? false);

  useEffect(() => {
    if (isEditing && wasInterrupted)
      navigation.navigate("WorkerSection", { section: "photo", wasInterrupted });
  }, [isEditing, navigation, wasInterrupted]);

  return isEditing ? <ProfileSectionList /> : <SetupSteps wasInterrupted={wasInterrupted} />;
}
