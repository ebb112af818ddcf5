import { XStack } from "@tamagui/stacks";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import PencilLine from "lucide-react-native/icons/pencil-line";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModeratedUser, ModerationAction } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { buildUserRequest } from "@/features/moderation/decisionRequests";
import { useStartDecision } from "@/features/moderation/useDecisionActions";
import { useSanctionSheet } from "./SanctionSheet";

const MENU_ITEMS = [
  { action: "approve_profile", icon: CircleCheck },
  { action: "restore_account", icon: UserRoundCheck },
  { action: "require_edit", icon: PencilLine },
  { action: "suspend_profile", icon: ShieldAlert },
  { action: "suspend_account", icon: Ban },
] as const;

interface UserActionsProps {
  user: ModeratedUser;
  selectedReviewIds: string[];
}

/** The footer of the account screen, with its menu. */
export function UserActions({ user, selectedReviewIds }: UserActionsProps): ReactElement {
  const { t } = useTranslation();
  const startDecision = useStartDecision(useSanctionSheet());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const buttonSize = useIsNarrowScreen() ? "small" : "large";
  const actions = [...user.profile_actions, ...user.account_actions];
  if (actions.length === 0) return <Banner tone="neutral" message={t("errors.own_content")} />;

  const count = selectedReviewIds.length;
  const hasReviews = user.received_review_count + user.given_review_count > 0;

  function selectMenuAction(action: ModerationAction): void {
    // The row stays pressable while the sheet slides out.
    if (!isMenuOpen) return;
    setIsMenuOpen(false);
    void startDecision(buildUserRequest(user, action));
  }

  return (
    <>
      <XStack gap={8}>
        <Button
          label={t(hasReviews ? "moderation.user.more" : "moderation.user.decide")}
          variant="outline"
          size={buttonSize}
          isFlexible={!hasReviews}
          onPress={() => setIsMenuOpen(true)}
        />
        {hasReviews && (
          <Button
            label={
              count > 0
                ? t("moderation.user.removeReviews", { count })
                : t("moderation.user.selectReviews")
            }
            variant="soft"
            size={buttonSize}
            isFlexible
            isDisabled={count === 0}
            onPress={() =>
              startDecision(buildUserRequest(user, "remove_reviews", selectedReviewIds))
            }
          />
        )}
      </XStack>
      <BottomSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={user.display_name ?? t("moderation.user.noName")}
      >
        <ListGroup isPlain>
          {MENU_ITEMS.filter(({ action }) => actions.includes(action)).map(({ action, icon }) => (
            <ListRow
              key={action}
              icon={icon}
              trailingIcon={null}
              label={t(`moderation.actions.${action}`)}
              description={t(`moderation.user.actionHints.${action}`)}
              onPress={() => selectMenuAction(action)}
            />
          ))}
        </ListGroup>
        <Button
          label={t("common.cancel")}
          variant="plain"
          size="small"
          onPress={() => setIsMenuOpen(false)}
        />
      </BottomSheet>
    </>
  );
}
