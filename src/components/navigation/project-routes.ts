import { router, type Href } from 'expo-router';

type ProjectTab = 'overview' | 'gantt' | 'resources' | 'diagnostics';
type RouteParams = Record<string, string | number | undefined>;

/** `path` is relative to the project, as in `gantt` or `task/${taskId}`. */
export function getProjectHref(projectId: string, path: string, params: RouteParams = {}): Href {
  const definedParams = Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));
  return { pathname: `/project/${projectId}/${path}`, params: definedParams } as Href;
}

/** Opens a screen of the project over the current one. A double tap opens it once. */
export function openProjectScreen(projectId: string, path: string, params?: RouteParams): void {
  router.navigate(getProjectHref(projectId, path, params));
}

/** Shows a tab of the open project from another tab or from a screen over the tabs. */
export function showProjectTab(projectId: string, tab: ProjectTab, params?: RouteParams): void {
  router.navigate(getProjectHref(projectId, tab, params));
}
