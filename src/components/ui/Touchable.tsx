import { createContext, useContext, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Called before the `onPress` of each `Touchable` below the provider. */
export const PressListenerContext = createContext<(() => void) | null>(null);

/** A button with press feedback. Every tappable element is built on it. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const notifyListener = useContext(PressListenerContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        notifyListener?.();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
