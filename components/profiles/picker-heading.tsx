import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/charts/app-mark";
import { AppText } from "@/components/ui/app-text";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

export function PickerHeading(): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <View style={styles.heading}>
      <AppMark size={isCompact ? 64 : 104} />
      <AppText role="heading" variant="title" isCentered>
        {"Who's taking a test?"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
});
