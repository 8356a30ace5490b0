import { router } from 'expo-router';

import { getProjectHref } from './project-routes';

/** Closes the screens over the tabs and shows the Gantt. Navigating to it from there would push a second set of tabs. */
export function returnToGantt(projectId: string, taskId?: string): void {
  router.dismissTo(getProjectHref(projectId, 'gantt', { taskId }));
}
