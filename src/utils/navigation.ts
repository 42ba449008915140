import { router } from 'expo-router';

/** Goes back, or to the inbox when a link opened this screen with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
