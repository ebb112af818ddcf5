import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { PhotoViewer } from "@/components/ui/PhotoViewer";
import type { RootScreenProps } from "@/routes";

export function WorkPhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<"WorkPhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const { worker, photoUrl } = route.params;
  const { id, display_name: name, is_hidden: isHidden } = worker;

  const photos = worker.work_photos.map(({ photo_url: url }) => ({
    url,
    caption: t("profile.workPhotos.title"),
    note: t("profile.workPhotos.note"),
    action: (
      <ContentMenuButton
        key={url}
        target={{ type: "worker", id, name, isHidden, photoUrl: url }}
        variant="overlay"
        onHidden={() => navigation.goBack()}
      />
    ),
  }));

  return <PhotoViewer photos={photos} initialUrl={photoUrl} />;
}
