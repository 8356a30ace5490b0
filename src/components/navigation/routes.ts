import { router, useNavigationContainerRef, type Href } from 'expo-router';

const PROJECT_TABS = ['overview', 'gantt', 'resources', 'diagnostics'] as const;

type ProjectTab = (typeof PROJECT_TABS)[number];
/** The routes under `src/app/project/[projectId]`. */
export type ProjectPath =
  | ProjectTab
  | 'assign-tasks'
  | 'assignment'
  | 'baseline'
  | 'changes'
  | 'confidence'
  | 'dependency'
  | 'export'
  | 'history'
  | 'leveling'
  | 'log'
  | 'log-entry'
  | 'look-ahead'
  | 'merge'
  | 'recover'
  | 'report'
  | 'revision'
  | 'settings'
  | 'update'
  | `progress/${string}`
  | `resource/${string}`
  | `task/${string}`
  | `update-task/${string}`;
type RouteParams = Record<string, string | number | undefined>;

function isProjectTab(routeName: string | undefined): boolean {
  return PROJECT_TABS.some((tab) => tab === routeName);
}

export function getProjectHref(projectId: string, path: ProjectPath, params: RouteParams = {}): Href {
  const query = Object.entries(params)
    .flatMap(([key, value]) => (value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`]))
    .join('&');
  return query === '' ? `/project/${projectId}/${path}` : `/project/${projectId}/${path}?${query}`;
}

/** Opens a screen of the project over the current one. A double tap opens it once. */
export function openProjectScreen(projectId: string, path: ProjectPath, params?: RouteParams): void {
  router.navigate(getProjectHref(projectId, path, params));
}

/** The `resourceId` route parameter that opens the editor on a new resource. */
export const NEW_RESOURCE_ID = 'new';

export function openNewResource(projectId: string): void {
  openProjectScreen(projectId, `resource/${NEW_RESOURCE_ID}`);
}

/** Closes every screen but Project List, then opens a screen of the project, over its tabs unless it is one. */
export function switchToProject(projectId: string, path: ProjectPath, params?: RouteParams): void {
  goToProjectList();
  // The anchor is the tabs. Loading it under a tab would show the first tab instead.
  router.navigate(getProjectHref(projectId, path, params), { withAnchor: !isProjectTab(path) });
}

/** Returns a function that shows a tab of the open project, and closes any screens that are over the tabs. */
export function useShowProjectTab(): (projectId: string, tab: ProjectTab, params?: RouteParams) => void {
  const navigationRef = useNavigationContainerRef();
  return (projectId, tab, params) => {
    const href = getProjectHref(projectId, tab, params);
    const currentRoute = navigationRef.getCurrentRoute() as { name: string } | undefined;
    // From a screen over the tabs, `navigate` would push a second set of tabs; between tabs, `dismissTo` does nothing.
    if (isProjectTab(currentRoute?.name)) router.navigate(href);
    else router.dismissTo(href);
  };
}

/** Leaves the current screen, also when a link opened it with no screen below. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToProjectList(): void {
  router.dismissTo('/');
}
