import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";

/** Keyed by the names in `FONT_FAMILIES`. */
export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  JetBrainsMono_500Medium,
  Outfit_600SemiBold,
};
