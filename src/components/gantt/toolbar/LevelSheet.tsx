import type { ReactNode } from 'react';

import { listOutlineLevels } from '@/lib/gantt/outline-levels';
import { formatCount } from '@/lib/text/quantities';

import { MenuSheet } from '../../common/MenuSheet';
import type { Gantt } from '../use-gantt';

/** Collapses the outline below a chosen level. */
export function LevelSheet({ gantt: { project, rows }, onClose }: { gantt: Gantt; onClose(): void }): ReactNode {
  const levels = listOutlineLevels(project.tasks);
  const items = levels.map(({ level, rowCount }, index) => ({
    label: index === levels.length - 1 ? 'All levels' : `Level ${level}`,
    subtitle: formatCount(rowCount, 'row'),
    onPress: () => rows.showToLevel(level),
  }));
  return <MenuSheet title="Show to level" items={items} onClose={onClose} />;
}
