import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { loadAsync } from "expo-font";

export function loadFonts(): Promise<void> {
  return loadAsync({ BricolageGrotesque_700Bold, Figtree_400Regular, Figtree_600SemiBold });
}
