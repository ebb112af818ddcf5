import { XStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { ErrorAnchor } from "@/components/ui/errorScroll";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

interface FieldFrameProps {
  label: string;
  /** For a short form whose placeholders and values name its fields. Screen readers keep the label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  counter?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  const note = error ?? hint;

  return (
    <ErrorAnchor error={error} style={{ gap: 6 }}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {(note !== undefined || counter !== undefined) && (
        <XStack gap={12}>
          <Text
            variant="caption"
            flex={1}
            role={error ? "alert" : undefined}
            color={error ? "$danger" : "$textSecondary"}
          >
            {note}
          </Text>
          {counter && <Text variant="caption">{counter}</Text>}
        </XStack>
      )}
    </ErrorAnchor>
  );
}
