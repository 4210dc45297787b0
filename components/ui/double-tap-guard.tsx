import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/lib/theme/motion";

/** For buttons that appear under the finger: the second tap of a double tap does not reach them. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <View style={isInteractive ? undefined : styles.inert}>{children}</View>;
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
