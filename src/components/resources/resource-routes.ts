import { openProjectScreen } from '../navigation/project-routes';

/** The `resourceId` route parameter that opens the editor on a new resource. */
export const NEW_RESOURCE_ID = 'new';

export function openNewResource(projectId: string): void {
  openProjectScreen(projectId, `resource/${NEW_RESOURCE_ID}`);
}
