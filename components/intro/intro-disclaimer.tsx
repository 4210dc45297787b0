import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { ADAPTATION_NOTE, DISCLAIMER } from "@/lib/domain/disclaimer";

export function IntroDisclaimer(): ReactElement {
  return (
    <View style={styles.container}>
      <Notice message={`${ADAPTATION_NOTE} ${DISCLAIMER}`} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: "auto" } });
