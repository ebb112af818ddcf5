import type { ReactElement, ReactNode } from "react";
import { XStack } from "tamagui";
import { ErrorAnchor } from "@/components/ui/errorScroll";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  counter?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  const note = error ?? hint;

  return (
    <ErrorAnchor error={error} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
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
