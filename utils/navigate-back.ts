import { router } from 'expo-router';

/** Opens Home when the stack has no previous screen, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
