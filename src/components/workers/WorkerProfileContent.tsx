import { YStack } from "@tamagui/stacks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { Trade } from "@/api/generated/endpoints";
import { ReviewList } from "@/components/reviews/ReviewList";
import { Banner } from "@/components/ui/Banner";
import { ListHeroContext } from "@/components/ui/HeroListScreen";
import { ScreenFooter } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { useReviewFilter } from "@/features/reviews/useReviewFilter";
import type { ListedWorker } from "@/features/workers/listedWorker";
import type { WorkerProfile } from "@/features/workers/useWorkerProfile";
import { useCollapseOffset, WorkerCover } from "./WorkerCover";
import { WorkerDescription } from "./WorkerDescription";
import { WorkerGalleries } from "./WorkerGalleries";
import { WorkerIdentity } from "./WorkerIdentity";
import { WorkerNotices } from "./WorkerNotices";
import { WorkerProfileBar } from "./WorkerProfileBar";
import { WorkerProfileFooter } from "./WorkerProfileFooter";
import { WorkerReviewsHeader } from "./WorkerReviewsHeader";
import { WorkerStats } from "./WorkerStats";
import { WorkerTerms } from "./WorkerTerms";

interface WorkerProfileContentProps {
  /** The details once they have loaded, and until then the card that the profile was opened from. */
  worker: ListedWorker;
  profile: WorkerProfile;
  /** The trade that was searched for. */
  trade: Trade | undefined;
}

export function WorkerProfileContent({
  worker,
  profile,
  trade,
}: WorkerProfileContentProps): ReactElement {
  const { details, loadState } = profile;
  const isSelf = useIsCurrentUser(worker.id);
  const callWorker = useWorkerCall();
  const collapseOffset = useCollapseOffset();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const filter = useReviewFilter(details?.rating_distribution);

  const contact = { ...worker, trade: worker.trades.find((offered) => offered === trade) };

  const hero = (
    <>
      <WorkerCover worker={worker} photoUrl={details?.work_photos[0]?.photo_url} />
      <WorkerIdentity worker={worker} isSelf={isSelf} onCall={() => callWorker(contact)} />
    </>
  );

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset);
  }

  return (
    <YStack flex={1} backgroundColor="$background">
      {/* The bar comes first, so that a screen reader starts at Back. */}
      <WorkerProfileBar worker={worker} details={details} isCollapsed={isCollapsed} />
      <ListHeroContext value={{ hero, onScroll: trackScroll }}>
        <ReviewList
          workerId={worker.id}
          maxStars={filter.maxStars}
          reviewCount={filter.isLowOnly ? filter.lowCount : worker.rating_count}
          onReload={loadState.reloadData}
          header={
            <>
              <WorkerNotices worker={worker} profile={profile} />
              <WorkerStats worker={worker} details={details} />
              <Section>
                {details ? (
                  <>
                    <WorkerDescription worker={details} />
                    <WorkerTerms worker={details} />
                  </>
                ) : (
                  <DetailsPlaceholder {...loadState} />
                )}
              </Section>
              {details && <WorkerGalleries worker={details} isSelf={isSelf} />}
              <WorkerReviewsHeader
                worker={worker}
                distribution={details?.rating_distribution}
                filter={filter}
              />
            </>
          }
        />
      </ListHeroContext>
      <ScreenFooter>
        <WorkerProfileFooter worker={contact} isSelf={isSelf} />
      </ScreenFooter>
    </YStack>
  );
}

function DetailsPlaceholder({ error, reloadData }: WorkerProfile["loadState"]): ReactElement {
  const { t } = useTranslation();
  return error ? (
    <Banner
      tone="neutral"
      message={t("workers.detailsFailed")}
      action={{ label: t("common.retry"), onPress: reloadData }}
    />
  ) : (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={104} marginTop={12} />
    </Skeleton>
  );
}
