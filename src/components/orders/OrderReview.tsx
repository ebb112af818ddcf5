import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Review } from "@/api/generated/endpoints";
import { ReviewContent } from "@/components/reviews/ReviewContent";
import { Section } from "@/components/ui/Section";

export function OrderReview({ review }: { review: Review }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section>
      <ReviewContent
        review={review}
        onPhotoPress={(photoUrl, caption) =>
          navigation.navigate("PhotoViewer", { photoUrl, caption })
        }
      />
    </Section>
  );
}
