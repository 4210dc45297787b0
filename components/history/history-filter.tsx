import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FilterChips } from "@/components/ui/filter-chips";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { TestId } from "@/lib/domain/identifiers";
import { CONTENT_COLUMN } from "@/lib/theme/layout";

type HistoryFilterProps = {
  definitions: TestDefinition[];
  /** `null` selects all tests. */
  testId: TestId | null;
  onChange: (testId: TestId | null) => void;
};

export function HistoryFilter({ definitions, testId, onChange }: HistoryFilterProps): ReactElement {
  const testOptions = definitions.map(({ id, title, emoji }) => ({
    value: id,
    label: title,
    emoji,
  }));
  return (
    <View style={styles.column}>
      <FilterChips
        label="Filter by test"
        options={[{ value: null, label: "All" }, ...testOptions]}
        value={testId}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: CONTENT_COLUMN });
