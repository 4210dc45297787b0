import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated from "react-native-reanimated";

import { useEntranceAnimation, type EntranceName } from "@/lib/theme/motion";

type EntranceViewProps = ViewProps & { entrance: EntranceName };

/** Animates once on mount. Change its `key` to run the animation again. */
export function EntranceView({ entrance, style, ...viewProps }: EntranceViewProps): ReactElement {
  const animation = useEntranceAnimation(entrance);
  return <Animated.View style={[style, animation]} {...viewProps} />;
}
