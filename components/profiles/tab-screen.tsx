import type { ReactElement, ReactNode } from "react";

import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { Profile } from "@/lib/domain/records";

import { ProfileChip } from "./profile-chip";

type TabScreenProps = {
  title: string;
  profile: Profile;
  onSwitchProfile: () => void;
  children: ReactNode;
};

/** The frame of a tab: its title and the active profile's chip above `children`. */
export function TabScreen({
  title,
  profile,
  onSwitchProfile,
  children,
}: TabScreenProps): ReactElement {
  return (
    <ScreenContainer hasTabBar>
      <ScreenHeader title={title}>
        <ProfileChip profile={profile} onPress={onSwitchProfile} />
      </ScreenHeader>
      {children}
    </ScreenContainer>
  );
}
