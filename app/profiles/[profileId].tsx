import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";

import { NotFoundScreen } from "@/components/faults/not-found-screen";
import { DeleteProfilePrompt } from "@/components/profiles/delete-profile-prompt";
import { ProfileForm } from "@/components/profiles/profile-form";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { AppData } from "@/lib/domain/app-data";
import { listProfileResults } from "@/lib/domain/history";
import { findProfile, listOtherNames } from "@/lib/domain/profiles";
import type { Profile } from "@/lib/domain/records";
import { useNavigationReset } from "@/lib/hooks/use-navigation-reset";
import { useProfileForm } from "@/lib/hooks/use-profile-form";
import { useAppActions, useAppState } from "@/lib/state/store-context";

export default function EditProfileRoute(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const resetNavigation = useNavigationReset();
  // A snapshot from mount time, so that the closing screen still shows the profile it deleted.
  const [data] = useState(useAppState((state) => state.data));
  const profile = findProfile(data, profileId);
  return profile ? (
    <EditProfileScreen profile={profile} data={data} />
  ) : (
    <NotFoundScreen subject="profile" onGoHome={resetNavigation} />
  );
}

function EditProfileScreen({ profile, data }: { profile: Profile; data: AppData }): ReactElement {
  const actions = useAppActions();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { formProps, closeForm } = useProfileForm({
    initialInput: { name: profile.name, avatar: profile.avatar },
    otherNames: listOtherNames(data.profiles, profile.id),
    onSave: (input) => actions.editProfile(profile.id, input),
  });
  const closeDeleteDialog = (): void => setIsDeleteDialogOpen(false);

  function deleteProfile(): void {
    closeDeleteDialog();
    actions.deleteProfile(profile.id);
    closeForm();
  }

  return (
    <>
      <ProfileForm title="Edit profile" {...formProps}>
        <Button
          label="Delete profile"
          variant="outlined"
          tone="destructive"
          icon={Trash}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </ProfileForm>
      {isDeleteDialogOpen && (
        <Dialog title={`Delete ${profile.name}?`} onClose={closeDeleteDialog}>
          <DeleteProfilePrompt
            resultCount={listProfileResults(data.results, profile.id).length}
            onConfirm={deleteProfile}
            onCancel={closeDeleteDialog}
          />
        </Dialog>
      )}
    </>
  );
}
