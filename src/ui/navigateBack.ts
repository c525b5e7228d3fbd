import { router, type Href } from "expo-router";

/** Goes back, or to `fallbackHref` when a link opened the screen and there is no history. */
export function navigateBack(fallbackHref: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
