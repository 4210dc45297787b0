import { useState, type ReactElement } from "react";

import { ClearDataDialog } from "@/components/settings/clear-data-dialog";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenContainer } from "@/components/ui/screen-container";

type StorageErrorScreenProps = { onClearData: () => void };

/** Has no retry button: on iOS a second read resolves `null`, which would look like a new install. */
export function StorageErrorScreen({ onClearData }: StorageErrorScreenProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <ScreenContainer>
      <EmptyState
        title="Your saved data didn't open"
        message="Nothing was changed. Close Sevenways completely, then open it again."
      >
        <AppText variant="caption" tone="secondary" isCentered>
          If this keeps happening, you can start over.
        </AppText>
        <Button
          label="Clear all data"
          variant="outlined"
          tone="destructive"
          onPress={() => setIsDialogOpen(true)}
        />
      </EmptyState>
      {isDialogOpen && (
        <ClearDataDialog
          dataDescription="every profile and result"
          onConfirm={onClearData}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenContainer>
  );
}
