import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";

import { PickerHeading } from "@/components/profiles/picker-heading";
import { ProfileCard } from "@/components/profiles/profile-card";
import { ProfileMenu } from "@/components/profiles/profile-menu";
import { WelcomeHero } from "@/components/profiles/welcome-hero";
import { Button } from "@/components/ui/button";
import { ScreenBody } from "@/components/ui/screen-body";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { TEST_DEFINITIONS } from "@/lib/catalog";
import { listProfileResults } from "@/lib/domain/history";
import { sortProfilesByName } from "@/lib/domain/profiles";
import type { Profile } from "@/lib/domain/records";
import { getCompletedTestIds } from "@/lib/domain/test-progress";
import { useNavigationReset } from "@/lib/hooks/use-navigation-reset";
import { useAppActions, useAppState } from "@/lib/state/store-context";

export default function ProfilePickerRoute(): ReactElement {
  const actions = useAppActions();
  const resetNavigation = useNavigationReset();
  const profiles = useAppState((state) => state.data.profiles);
  const results = useAppState((state) => state.data.results);
  const activeProfileId = useAppState((state) => state.data.settings.activeProfileId);
  const [menuProfile, setMenuProfile] = useState<Profile | null>(null);
  const hasProfiles = profiles.length > 0;

  function selectProfile(profile: Profile): void {
    actions.activateProfile(profile.id);
    resetNavigation();
  }

  function editProfile(profile: Profile): void {
    setMenuProfile(null);
    router.navigate(`/profiles/${profile.id}`);
  }

  function deleteProfile(profile: Profile): void {
    setMenuProfile(null);
    actions.deleteProfile(profile.id);
  }

  return (
    <ScreenContainer>
      <ScreenBody>
        {hasProfiles ? <PickerHeading /> : <WelcomeHero />}
        {sortProfilesByName(profiles).map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            definitions={TEST_DEFINITIONS}
            completedTestIds={getCompletedTestIds(results, profile.id)}
            isLastUsed={profile.id === activeProfileId}
            onPress={() => selectProfile(profile)}
            onOpenMenu={() => setMenuProfile(profile)}
          />
        ))}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Create profile"
          icon={Plus}
          variant={hasProfiles ? "outlined" : "filled"}
          onPress={() => router.navigate("/profiles/new")}
        />
      </ScreenFooter>
      {menuProfile && (
        <ProfileMenu
          profileName={menuProfile.name}
          resultCount={listProfileResults(results, menuProfile.id).length}
          onEdit={() => editProfile(menuProfile)}
          onDelete={() => deleteProfile(menuProfile)}
          onClose={() => setMenuProfile(null)}
        />
      )}
    </ScreenContainer>
  );
}
