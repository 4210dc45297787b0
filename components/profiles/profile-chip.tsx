import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import { Pill } from "@/components/ui/pill";
import type { Profile } from "@/lib/domain/records";
import { useThemeColors } from "@/lib/theme/theme-context";

type ProfileChipProps = { profile: Profile; onPress: () => void };

export function ProfileChip({ profile, onPress }: ProfileChipProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Pill aria-label={`${profile.name}, switch profile`} onPress={onPress} style={styles.chip}>
      <Emoji symbol={profile.avatar} size={16} />
      <AppText variant="captionStrong" numberOfLines={1}>
        {profile.name}
      </AppText>
      <View>
        <ChevronDown aria-hidden size={16} color={colors.textSecondary} />
      </View>
    </Pill>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1, maxWidth: 220 } });
