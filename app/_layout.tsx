import { useFonts } from "expo-font";
import { Stack, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import { RenderErrorScreen } from "@/components/faults/render-error-screen";
import { StorageErrorScreen } from "@/components/faults/storage-error-screen";
import { ToastHost } from "@/components/toasts/toast-host";
import { useStoreToasts } from "@/components/toasts/use-store-toasts";
import { ThemeProvider } from "@/components/ui/theme-provider";
import { useNavigationReset } from "@/lib/hooks/use-navigation-reset";
import { useStoreLifecycle } from "@/lib/hooks/use-store-lifecycle";
import { selectActiveProfile } from "@/lib/state/selectors";
import { StoreContext, useAppActions, useAppState } from "@/lib/state/store-context";
import { FONT_ASSETS } from "@/lib/theme/font-assets";
import { useThemeColors } from "@/lib/theme/theme-context";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const store = useStoreLifecycle();
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const theme = useStore(store, (state) => state.data.settings.theme);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = loadStatus !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <StoreContext value={store}>
        <ThemeProvider theme={theme}>
          {loadStatus === "failed" ? (
            <StorageErrorScreen onClearData={store.actions.clearAllData} />
          ) : (
            <RootStack />
          )}
          <ToastHost />
        </ThemeProvider>
      </StoreContext>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const actions = useAppActions();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const hasActiveProfile = useAppState((state) => selectActiveProfile(state) !== undefined);
  useStoreToasts({
    writeFailureCount: useAppState((state) => state.writeFailureCount),
    deletedResultId: useAppState((state) => state.deletedResult?.id),
    onRetryWrites: actions.retryWrites,
    onUndoDelete: actions.restoreDeletedResult,
  });

  // Without an active profile, the first unprotected screen opens: the Profile Picker.
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenErrorBoundary}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "fade" : "default",
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={hasActiveProfile}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="tests/[testId]/index" />
        <Stack.Screen name="tests/[testId]/question" />
        <Stack.Screen name="results/[resultId]" />
        <Stack.Screen name="about" />
      </Stack.Protected>
      <Stack.Screen name="profiles/index" />
    </Stack>
  );
}

/** Keeps the store and its unwritten changes, and leaves the route instead of rendering it again. */
function ScreenErrorBoundary(): ReactElement {
  const resetNavigation = useNavigationReset();
  return <RenderErrorScreen onRestart={resetNavigation} />;
}

/** Handles an error in a layout. `retry` creates a new store from the stored data. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider theme="system">
      <RenderErrorScreen onRestart={() => void retry()} />
    </ThemeProvider>
  );
}
