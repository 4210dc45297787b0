import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { useWindowLayout } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppText } from "./app-text";
import { Pill } from "./pill";

type HeaderButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isIconOnly?: boolean;
};

/** In a narrow window only the icon shows, which leaves the width to the screen title. */
export function HeaderButton({
  icon: Icon,
  label,
  onPress,
  isIconOnly,
}: HeaderButtonProps): ReactElement {
  const colors = useThemeColors();
  const { isNarrow } = useWindowLayout();
  const isLabelVisible = !isIconOnly && !isNarrow;
  return (
    <Pill aria-label={label} onPress={onPress} isCircular={!isLabelVisible}>
      <Icon aria-hidden size={18} color={colors.textPrimary} />
      {isLabelVisible && <AppText variant="captionStrong">{label}</AppText>}
    </Pill>
  );
}
