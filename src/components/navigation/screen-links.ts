import type { MenuItem } from '../common/MenuSheet';
import { openProjectScreen, type ProjectPath } from './routes';

/** A menu row that opens a screen of the project. */
export interface ScreenLink extends Pick<MenuItem, 'label' | 'subtitle' | 'icon'> {
  path: ProjectPath;
}

export const REPORT_SCREENS: ScreenLink[] = [
  { label: 'Look-ahead', subtitle: 'The coming weeks, for a trade', icon: 'calendar-outline', path: 'look-ahead' },
  { label: 'Weekly report', subtitle: 'Progress, for the client', icon: 'document-text-outline', path: 'report' },
];

export const FORECAST_SCREENS: ScreenLink[] = [
  { label: 'What changed', subtitle: 'The tasks that moved, and why', icon: 'git-compare-outline', path: 'changes' },
  { label: 'Recover time', subtitle: 'Where days can be gained', icon: 'play-forward-outline', path: 'recover' },
  { label: 'Finish confidence', subtitle: 'How likely the finish is', icon: 'stats-chart-outline', path: 'confidence' },
];

export const REVISION_SCREEN: ScreenLink = {
  label: 'New revision',
  subtitle: 'Take in a newer file of this plan',
  icon: 'documents-outline',
  path: 'revision',
};

export function createScreenItems(projectId: string, screens: ScreenLink[]): MenuItem[] {
  return screens.map(({ path, ...item }) => ({ ...item, onPress: () => openProjectScreen(projectId, path) }));
}
