import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A small action in a line of text. Its touch target extends past the line. */
export function TextLink({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color="$accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
    marginVertical: -10,
  },
});
