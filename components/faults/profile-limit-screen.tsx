import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenContainer } from "@/components/ui/screen-container";
import { MAX_PROFILE_COUNT } from "@/lib/domain/limits";

type ProfileLimitScreenProps = { onBack: () => void };

export function ProfileLimitScreen({ onBack }: ProfileLimitScreenProps): ReactElement {
  return (
    <ScreenContainer>
      <EmptyState
        title="No room for another profile"
        message={`This phone can hold ${MAX_PROFILE_COUNT} profiles. Delete one that is no longer used, then try again.`}
      >
        <Button label="Back to profiles" onPress={onBack} />
      </EmptyState>
    </ScreenContainer>
  );
}
