import Phone from "lucide-react-native/icons/phone";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { WorkerListItem } from "@/components/workers/WorkerListItem";
import { usePhoneLookup } from "@/features/search/usePhoneLookup";
import { useWorkerInvitation } from "@/features/sharing/useSharing";
import { formatInlinePhone } from "@/utils/phone";

/** The worker who shows the phone number in `query`. */
export function PhoneLookupResult({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const lookup = usePhoneLookup(query);
  const inviteWorker = useWorkerInvitation();

  switch (lookup.status) {
    case "incomplete":
      return <Banner tone="accent" icon={Phone} message={t("sharing.lookup.incomplete")} />;
    case "loading":
      return <CardListSkeleton count={1} leadingShape="circle" />;
    case "found":
      return <WorkerListItem worker={lookup.worker} />;
    case "notFound":
      return (
        <Banner
          tone="accent"
          icon={SearchX}
          message={t("sharing.lookup.notFound", { phone: formatInlinePhone(lookup.phone) })}
          action={{ label: t("sharing.invite.action"), onPress: inviteWorker }}
        />
      );
    case "failed":
      return <FailureBanner error={lookup.error} onRetry={lookup.retryLookup} />;
  }
}
