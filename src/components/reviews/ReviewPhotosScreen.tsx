import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { PhotoViewer } from "@/components/ui/PhotoViewer";
import { formatPhotoCaption } from "@/features/reviews/formatPhotoCaption";
import { hasPhoto, useCachedWorkerReviews } from "@/features/reviews/useWorkerReviews";
import type { RootScreenProps } from "@/routes";

/** The viewer for the photos of a worker's reviews. */
export function ReviewPhotosScreen({ route }: RootScreenProps<"ReviewPhotos">): ReactElement {
  const { t } = useTranslation();
  const { workerId, photoUrl, maxStars, photoCount } = route.params;
  const list = useCachedWorkerReviews(workerId, maxStars);

  const photos = list.items
    .filter(hasPhoto)
    .map(({ id, author, stars, comment, photo_url, reply }) => ({
      url: photo_url,
      caption: formatPhotoCaption(t, author),
      note: `${"★".repeat(stars).padEnd(5, "☆")}  ${comment}`,
      action: (
        <ContentMenuButton
          key={id}
          target={{ type: "review", id, author, hasReply: reply !== null }}
          variant="overlay"
        />
      ),
    }));

  return (
    <PhotoViewer
      photos={photos}
      initialUrl={photoUrl}
      totalCount={photoCount}
      onEndReached={list.loadNextPage}
    />
  );
}
