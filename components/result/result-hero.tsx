import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ResultReport } from "@/lib/domain/result-report";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { ResultChart } from "./result-chart";

type ResultHeroProps = { report: ResultReport };

export function ResultHero({ report }: ResultHeroProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View style={styles.hero}>
      <ResultChart report={report} />
      <AppText role="heading" variant={isNarrow ? "heading" : "title"} isCentered>
        {report.heading.title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {report.summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { gap: SPACING.xs, paddingBottom: SPACING.xxs } });
