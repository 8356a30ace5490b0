import { router } from 'expo-router';

/** Leaves the current screen, also when a link opened it with no screen below. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToProjectList(): void {
  router.dismissTo('/');
}
