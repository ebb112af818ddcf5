import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Photo } from "@/components/ui/Photo";
import { Touchable } from "@/components/ui/Touchable";

interface PreviewPhotoProps {
  photoUrl: string;
  caption: string;
  size?: number;
}

export function PreviewPhoto({ photoUrl, caption, size = 72 }: PreviewPhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t("moderation.preview.openPhoto")}
      onPress={() => navigation.navigate("PhotoViewer", { photoUrl, caption })}
    >
      <Photo url={photoUrl} size="tile" style={{ width: size, height: size, borderRadius: 12 }} />
    </Touchable>
  );
}
