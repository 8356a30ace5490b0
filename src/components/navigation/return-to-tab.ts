import { router } from 'expo-router';

import { getProjectHref, type showProjectTab } from './project-routes';

/** Closes the screens over the tabs and shows a tab. From there, `showProjectTab` would push a second set of tabs. */
export function returnToProjectTab(...[projectId, tab, params]: Parameters<typeof showProjectTab>): void {
  router.dismissTo(getProjectHref(projectId, tab, params));
}
