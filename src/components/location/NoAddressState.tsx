import MapIcon from "lucide-react-native/icons/map";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

interface NoAddressStateProps {
  onChooseOnMap(): void;
  /** Further actions. */
  children?: ReactNode;
}

export function NoAddressState({ onChooseOnMap, children }: NoAddressStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t("location.noMatch.title")}
      message={t("location.noMatch.message")}
      isCompact
    >
      <Button
        label={t("location.map.choose")}
        icon={MapIcon}
        size="small"
        onPress={onChooseOnMap}
      />
      {children}
    </EmptyState>
  );
}
