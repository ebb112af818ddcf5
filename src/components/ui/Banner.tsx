import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { hasFailureCode } from "@/api/failures";
import { TONES, type Tone } from "@/theme/colors";
import { FIELD_RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { ErrorAnchor } from "./errorScroll";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

interface BannerProps {
  message: string;
  /** Follows `message`, which is then set in bold. */
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  detail,
  tone = "danger",
  icon = CircleAlert,
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const isAlert = tone === "danger" || tone === "warning";
  useAnnouncement(isAlert ? [message, detail].filter(Boolean).join(" ") : undefined);

  return (
    <ErrorAnchor error={tone === "danger" ? message : undefined}>
      <XStack
        role={isAlert ? "alert" : undefined}
        gap={10}
        paddingHorizontal={14}
        paddingVertical={10}
        borderRadius={FIELD_RADIUS}
        backgroundColor={`$${background}`}
      >
        <Icon icon={icon} size={18} color={foreground} />
        <YStack flex={1} alignItems="flex-start">
          <Text variant="caption" color={`$${foreground}`}>
            {detail ? (
              <>
                <Text variant="captionStrong" color={`$${foreground}`}>
                  {message}
                </Text>{" "}
                {detail}
              </>
            ) : (
              message
            )}
          </Text>
          {action && (
            <Touchable
              onPress={action.onPress}
              style={{
                minHeight: TOUCH_TARGET,
                minWidth: TOUCH_TARGET,
                justifyContent: "center",
                marginTop: -6,
                marginBottom: -10,
              }}
            >
              <Text variant="label" color={`$${foreground}`} textDecorationLine="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </YStack>
      </XStack>
    </ErrorAnchor>
  );
}

interface FailureBannerProps {
  error: unknown;
  onRetry?(): void;
}

/** Explains the `error` of a request, and renders nothing without one. */
export function FailureBanner({ error, onRetry }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  // TextField shows a refusal by the text filter.
  if (!error || hasFailureCode(error, "objectionable_text")) return null;
  return (
    <Banner
      message={describeFailure(t, error)}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
