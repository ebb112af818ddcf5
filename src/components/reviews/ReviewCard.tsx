import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Review } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { ReviewContent } from "./ReviewContent";

/** One review outside a list. */
export function ReviewCard({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <ReviewContent
        review={review}
        onPhotoPress={(photoUrl, caption) =>
          navigation.navigate("PhotoViewer", { photoUrl, caption })
        }
      />
    </Card>
  );
}
