import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { selectActiveProfile } from "@/lib/state/selectors";
import { useAppState } from "@/lib/state/store-context";

/**
 * Returns a function that replaces the whole back stack with Home, or with the Profile Picker if
 * no profile is active. Every screen is remounted, so none keeps state from another profile.
 */
export function useNavigationReset(): () => void {
  const navigation = useNavigation();
  const routeName = useAppState((state) =>
    selectActiveProfile(state) ? "(tabs)" : "profiles/index",
  );
  const [isResetRequested, setIsResetRequested] = useState(false);

  // Dispatches from an effect, because a protected route is available only after its guard renders.
  useEffect(() => {
    if (isResetRequested) {
      navigation.dispatch(CommonActions.reset({ routes: [{ name: routeName }] }));
    }
  }, [isResetRequested, navigation, routeName]);

  return () => setIsResetRequested(true);
}
