import { useState, type ReactElement } from "react";

import { ProfileLimitScreen } from "@/components/faults/profile-limit-screen";
import { ProfileForm } from "@/components/profiles/profile-form";
import { suggestAvatar } from "@/lib/domain/avatars";
import { isProfileLimitReached } from "@/lib/domain/limits";
import { listOtherNames } from "@/lib/domain/profiles";
import { useProfileForm } from "@/lib/hooks/use-profile-form";
import { returnToProfilePicker } from "@/lib/navigation";
import { useAppActions, useAppState } from "@/lib/state/store-context";

export default function NewProfileRoute(): ReactElement {
  const actions = useAppActions();
  // A snapshot from mount time, so that the closing screen does not react to the profile it added.
  const [data] = useState(useAppState((state) => state.data));
  const { formProps } = useProfileForm({
    initialInput: { name: "", avatar: suggestAvatar(data.profiles) },
    otherNames: listOtherNames(data.profiles),
    onSave: actions.createProfile,
  });

  if (isProfileLimitReached(data)) {
    return <ProfileLimitScreen onBack={returnToProfilePicker} />;
  }
  return <ProfileForm title="New profile" {...formProps} />;
}
