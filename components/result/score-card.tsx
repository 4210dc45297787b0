import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { formatDate } from "@/lib/domain/date-format";
import type { ResultReport } from "@/lib/domain/result-report";
import { formatScoreChange } from "@/lib/domain/text-format";
import { SPACING } from "@/lib/theme/layout";

import { PairBar } from "./pair-bar";
import { ScoreBar } from "./score-bar";

type ScoreCardProps = { report: ResultReport; previousReport: ResultReport | undefined };

export function ScoreCard({ report, previousReport }: ScoreCardProps): ReactElement {
  const previousPairs = previousReport?.kind === "dichotomy" ? previousReport.type.pairs : [];
  return (
    <Card style={styles.card}>
      {report.kind === "dichotomy"
        ? report.type.pairs.map((pair, index) => (
            <PairBar key={pair.winner.scale.key} pair={pair} previousPair={previousPairs[index]} />
          ))
        : report.rankedScales.map((scaleScore) => (
            <ScoreBar
              key={scaleScore.scale.key}
              scaleScore={scaleScore}
              previousScore={previousReport?.result.scores[scaleScore.scale.key]}
            />
          ))}
      {previousReport && (
        <AppText variant="caption">{describeComparison(report, previousReport)}</AppText>
      )}
      <Divider />
      <AppText variant="caption" tone="secondary">
        Scores run from 0 to 100 and come from your own answers. They are not grades or comparisons
        with other people.
      </AppText>
    </Card>
  );
}

function describeComparison(report: ResultReport, previousReport: ResultReport): string {
  const legend = `The marks show your scores from ${formatDate(previousReport.result.completedAt)}.`;
  if (report.kind === "band" && previousReport.kind === "band") {
    return `${legend} Your total then was ${previousReport.total} (${formatScoreChange(report.total, previousReport.total)} since).`;
  }
  return legend;
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
