import type { ReactElement } from "react";
import type { RootScreenProps } from "@/routes";
import { PhotoViewer } from "./PhotoViewer";

export function PhotoViewerScreen({ route }: RootScreenProps<"PhotoViewer">): ReactElement {
  const { photoUrl, caption } = route.params;
  return <PhotoViewer photos={[{ url: photoUrl, caption }]} initialUrl={photoUrl} />;
}
