import { getLoadUnits, getWorkMinutes } from './work';
import { getResource } from '../model/assignment-index';
import type { Assignment, Project, RateUnit, Resource, ResourceType } from '../model/types';
import type { DisplayFormat } from '../text/display-format';

export const RESOURCE_TYPE_LABELS: Record<ResourceType, string> = { work: 'Work', material: 'Material', cost: 'Cost' };

const RATE_SUFFIXES: Record<RateUnit, string> = { hour: '/h', day: '/day' };

/** Returns "2.0" or "0.25": one decimal, or two where the second is needed. */
export function formatUnits(units: number, format: DisplayFormat): string {
  return format.formatNumber(units, Math.round(units * 100) % 10 === 0 ? 1 : 2);
}

/** Returns "Work · max 2.0 · £45/h" or "Material · sheets · £8.50 each". */
export function describeResource(resource: Resource, currency: string, format: DisplayFormat): string {
  const { type, maxUnits, stdRate, rateUnit, materialLabel } = resource;
  const parts = [RESOURCE_TYPE_LABELS[type]];
  if (type === 'work') parts.push(`max ${formatUnits(maxUnits, format)}`);
  if (type === 'material' && materialLabel !== null) parts.push(materialLabel);
  if (type !== 'cost' && stdRate > 0)
    parts.push(format.formatMoney(stdRate, currency) + (type === 'work' ? RATE_SUFFIXES[rateUnit] : ' each'));
  return parts.join(' · ');
}

/** Returns "2 units · 80 h", "60 sheets" or "Fixed amount". */
export function describeAssignment(project: Project, assignment: Assignment, format: DisplayFormat): string {
  const { type, materialLabel } = getResource(project, assignment.resourceId);
  if (type === 'cost') return 'Fixed amount';
  if (type === 'material') {
    const quantity = format.formatNumber(assignment.quantity);
    return materialLabel === null ? `Quantity ${quantity}` : `${quantity} ${materialLabel}`;
  }
  const loadUnits = getLoadUnits(project, assignment);
  const units = `${format.formatNumber(loadUnits)} ${loadUnits === 1 ? 'unit' : 'units'}`;
  return `${units} · ${format.formatNumber(getWorkMinutes(project, assignment) / 60)} h`;
}
