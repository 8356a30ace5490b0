import type { ConstraintType, Project } from '../../../model/types';
import { formatCount } from '../../../text/quantities';
import type { FileWarning } from '../draft';
import { createWarningCollector } from '../warning-collector';
import { FEATURE_LOSSES, findTasks, type FeatureLoss, type ProjectFeature } from './feature-losses';

/** What a format can hold. */
export interface FormatCapabilities {
  unsupportedFeatures: readonly ProjectFeature[];
  /** The constraints that the format has, when it lacks some. */
  constraintTypes?: readonly ConstraintType[];
  /** Losses that only this format has, by warning code. */
  otherLosses?: Record<string, FeatureLoss>;
}

function describeConstraintLoss(constraintTypes: readonly ConstraintType[]): FeatureLoss {
  return {
    getMessage: (count) => `Leaves out ${formatCount(count, 'constraint')}`,
    detail: 'Those tasks can move when the plan is recalculated',
    findSubjects: findTasks(
      ({ constraintType }) => constraintType !== 'ASAP' && !constraintTypes.includes(constraintType),
    ),
  };
}

/** Returns one warning for each feature that `project` uses and the format lacks. */
export function listFormatLosses(project: Project, capabilities: FormatCapabilities): FileWarning[] {
  const { unsupportedFeatures, constraintTypes, otherLosses } = capabilities;
  const losses: Record<string, FeatureLoss> = {
    ...(constraintTypes && { constraints: describeConstraintLoss(constraintTypes) }),
    ...Object.fromEntries(unsupportedFeatures.map((feature) => [feature, FEATURE_LOSSES[feature]])),
    ...otherLosses,
  };
  const warnings = createWarningCollector(losses);
  for (const [code, { findSubjects }] of Object.entries(losses)) {
    for (const subject of findSubjects(project)) warnings.add(code, subject);
  }
  return warnings.list();
}
