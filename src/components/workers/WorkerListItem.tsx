import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Navigation from "lucide-react-native/icons/navigation";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Trade, WorkerCard } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { NameText } from "@/components/ui/NameText";
import { Photo } from "@/components/ui/Photo";
import { Pill } from "@/components/ui/Pill";
import { CardListSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { formatTradeNames } from "@/features/trades/trades";
import { isPaused, type ListedWorker } from "@/features/workers/listedWorker";
import { useIsAvailableNow } from "@/features/workers/useIsAvailableNow";
import { formatDecimal, formatDistance, formatInteger } from "@/i18n/formatters";
import { GAP, PHOTO_RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { CallButton } from "./CallButton";

const PHOTO_SLOTS = [0, 1, 2];
const PHOTO_HEIGHT = 72;

interface WorkerListItemProps {
  worker: ListedWorker;
  /** The trade that was searched for. */
  trade?: Trade;
}

export function WorkerListItem({ worker, trade }: WorkerListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelf = useIsCurrentUser(worker.id);
  const callWorker = useWorkerCall();
  const isNarrow = useIsNarrowScreen();
  const phone = isSelf ? null : worker.phone;

  // The call button lies over the card, not inside it, so that screen readers reach both.
  return (
    <YStack>
      <Touchable
        onPress={() =>
          navigation.navigate("WorkerProfile", { workerId: worker.id, card: worker, trade })
        }
      >
        <Card>
          <XStack gap={GAP}>
            <Avatar
              name={worker.display_name}
              photoUrl={worker.photo_url}
              size={isNarrow ? 44 : 56}
            />
            <YStack flex={1} gap={3}>
              <YStack gap={3} paddingRight={phone ? TOUCH_TARGET + 4 : 0}>
                <NameText numberOfLines={2}>{worker.display_name}</NameText>
                <Text variant="caption" numberOfLines={2}>
                  {formatTradeNames(t, worker.trades)}
                </Text>
              </YStack>
              <WorkerFacts worker={worker} isSelf={isSelf} />
            </YStack>
          </XStack>
          <WorkerOffer worker={worker} />
          {worker.job_photo_urls.length > 0 && <JobPhotos urls={worker.job_photo_urls} />}
        </Card>
      </Touchable>
      {phone && (
        <YStack position="absolute" top={14} right={14}>
          <CallButton name={worker.display_name} onPress={() => callWorker({ ...worker, trade })} />
        </YStack>
      )}
    </YStack>
  );
}

function WorkerFacts({ worker, isSelf }: { worker: WorkerCard; isSelf: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" columnGap={GAP} rowGap={4} flexWrap="wrap">
      {isSelf && <Pill label={t("workers.you")} />}
      {worker.rating_avg === null ? (
        <Pill label={t("workers.new")} tone="success" />
      ) : (
        <XStack
          role="img"
          aria-label={`${t("workers.ratingLabel", { value: formatDecimal(t, worker.rating_avg) })}, ${t("workers.reviewCount", { count: worker.rating_count })}`}
          alignItems="center"
          gap={4}
        >
          <Icon icon={Star} size={14} color="star" isFilled />
          <Text variant="captionStrong">{formatDecimal(t, worker.rating_avg)}</Text>
          <Text variant="caption">({worker.rating_count})</Text>
        </XStack>
      )}
      {worker.distance_km !== null && (
        <XStack alignItems="center" gap={4}>
          <Icon icon={Navigation} size={13} color="accent" />
          <Text variant="captionStrong" color="$accent">
            {formatDistance(t, worker.distance_km)}
          </Text>
        </XStack>
      )}
    </XStack>
  );
}

function WorkerOffer({ worker }: { worker: ListedWorker }): ReactElement | null {
  const { t } = useTranslation();
  const isAvailable = useIsAvailableNow(worker);
  if (!isAvailable && !isPaused(worker) && worker.price_from === null) return null;

  return (
    <XStack gap={6} flexWrap="wrap">
      {isPaused(worker) && <Pill label={t("profile.paused")} tone="warning" />}
      {isAvailable && <Pill label={t("workers.availableNow")} tone="success" />}
      {worker.price_from !== null && (
        <Pill
          label={t("workers.priceFrom", { value: formatInteger(t, worker.price_from) })}
          tone="neutral"
        />
      )}
    </XStack>
  );
}

function JobPhotos({ urls }: { urls: string[] }): ReactElement {
  return (
    <XStack gap={8}>
      {PHOTO_SLOTS.map((index) => (
        <YStack key={index} flex={1}>
          {urls[index] && (
            <Photo
              url={urls[index]}
              size="card"
              style={{ height: PHOTO_HEIGHT, borderRadius: PHOTO_RADIUS }}
            />
          )}
        </YStack>
      ))}
    </XStack>
  );
}

export function WorkerListSkeleton(): ReactElement {
  return (
    <CardListSkeleton leadingShape="circle">
      <XStack gap={8}>
        {PHOTO_SLOTS.map((index) => (
          <SkeletonBlock key={index} flex={1} height={PHOTO_HEIGHT} />
        ))}
      </XStack>
    </CardListSkeleton>
  );
}
