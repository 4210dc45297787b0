import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { MediaRow } from "@/components/ui/media-row";
import { formatShortDate } from "@/lib/domain/date-format";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { Result } from "@/lib/domain/records";
import { formatHeading, getResultHeading } from "@/lib/domain/result-rules";
import { CORNERS, SPACING, useWindowLayout } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { DeleteUnderlay } from "./delete-underlay";

const NO_BREAK_SPACE = "\u00A0";
const DELETE_SWIPE_DISTANCE = 96;
/** Keeps Android's Back gesture, which starts at the screen edge, from counting as a swipe. */
const SWIPE_HIT_SLOP = { right: -24 };
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete result" }];

export type ResultCallbacks = {
  onOpen: (resultId: string) => void;
  onDelete: (resultId: string) => void;
};

type HistoryRowProps = ResultCallbacks & { definition: TestDefinition; result: Result };

export function HistoryRow({
  definition,
  result,
  onOpen,
  onDelete,
}: HistoryRowProps): ReactElement {
  const colors = useThemeColors();
  const { isSingleColumn } = useWindowLayout();
  // The row follows the pointer during a swipe, so a browser reports its release as a press.
  const isSwipingRef = useRef(false);
  const title = formatHeading(getResultHeading(definition, result));
  const date = formatShortDate(result.completedAt);
  const subtitle = `${definition.title} · ${date}`;
  const deleteResult = (): void => onDelete(result.id);

  function setIsSwiping(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function openResult(): void {
    if (!isSwipingRef.current) {
      onOpen(result.id);
    }
  }

  return (
    <Swipeable
      renderRightActions={() => <DeleteUnderlay />}
      hitSlop={SWIPE_HIT_SLOP}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={deleteResult}
      containerStyle={styles.swipeable}
    >
      <Pressable
        role="button"
        aria-label={`${title}, ${subtitle}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={deleteResult}
        onPress={openResult}
        onLongPress={deleteResult}
      >
        {({ pressed }) => (
          // The pressed row stays opaque, because the red underlay is behind it.
          <Card style={[styles.card, pressed && { backgroundColor: colors.surfaceRaised }]}>
            <MediaRow
              leading={
                !isSingleColumn && <EmojiTile emoji={definition.emoji} hue={definition.hue} />
              }
              trailing={<ChevronRight aria-hidden size={20} color={colors.textSecondary} />}
            >
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" tone="secondary">
                {definition.title} · {date.replace(" ", NO_BREAK_SPACE)}
              </AppText>
            </MediaRow>
          </Card>
        )}
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { ...CORNERS.card, marginBottom: SPACING.xs },
  card: { padding: SPACING.sm },
});
