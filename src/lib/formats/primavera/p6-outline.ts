import { groupBy } from '../../collections';
import { LIMITS } from '../../model/limits';
import { truncateText } from '../../text/text-window';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import type { P6Plan } from './p6-projects';
import { indexById, type P6Activity, type P6File, type P6Record } from './p6-records';

type WbsNode = P6Record<'wbsNodes'>;

export type OutlineRow = { outlineLevel: number } & (
  { kind: 'activity'; activity: P6Activity } | { kind: 'wbs'; node: WbsNode; code: string }
);

function compareCodes({ code: first = '' }: { code?: string }, { code: second = '' }: { code?: string }): number {
  return first < second ? -1 : Number(first > second);
}

function compareNodes(first: WbsNode, second: WbsNode): number {
  return (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0) || Number(first.id) - Number(second.id);
}

/** Returns the nodes that hold an activity at any depth. Throws when their parents form a loop or nest too deeply. */
function selectUsedNodes(nodes: Map<string | undefined, WbsNode>, wbsIds: Iterable<string | undefined>): WbsNode[] {
  const usedNodes = new Set<WbsNode>();
  for (const wbsId of wbsIds) {
    const path: WbsNode[] = [];
    for (let node = nodes.get(wbsId); node !== undefined; node = nodes.get(node.parentId)) {
      if (path.includes(node)) throw new UnreadableFileError(`Its WBS element “${node.name ?? ''}” is inside itself.`);
      if (path.push(node) >= LIMITS.outlineDepth) {
        throw new UnreadableFileError(`An outline can be up to ${LIMITS.outlineDepth} levels deep.`);
      }
      usedNodes.add(node);
    }
  }
  return [...usedNodes];
}

/** Orders a plan as P6 shows it: under each WBS node, its activities by ID and then its child nodes. */
export function listOutlineRows({ wbsNodes }: P6File, { project, activities }: P6Plan): OutlineRow[] {
  const nodes = indexById(wbsNodes.filter(({ projectId, rootFlag }) => projectId === project.id && rootFlag !== 'Y'));
  // The key of the top level is undefined.
  const activityGroups = groupBy([...activities].sort(compareCodes), ({ wbsId }) => nodes.get(wbsId)?.id);
  const usedNodes = selectUsedNodes(nodes, activityGroups.keys()).sort(compareNodes);
  const childGroups = groupBy(usedNodes, ({ parentId }) => nodes.get(parentId)?.id);

  const rows: OutlineRow[] = [];
  function addChildRows(wbsId: string | undefined, codePrefix: string, outlineLevel: number): void {
    for (const activity of activityGroups.get(wbsId) ?? []) rows.push({ kind: 'activity', activity, outlineLevel });
    for (const node of childGroups.get(wbsId) ?? []) {
      const code = truncateText(codePrefix + (node.code ?? ''), LIMITS.nameLength);
      rows.push({ kind: 'wbs', node, code, outlineLevel });
      // `selectUsedNodes` has bounded the depth.
      addChildRows(node.id, `${code}.`, outlineLevel + 1);
    }
  }
  addChildRows(undefined, '', 1);
  return rows;
}
