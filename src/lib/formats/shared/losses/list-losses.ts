import type { ConstraintType, Project } from '../../../model/types';
import type { FileWarning } from '../draft';
import { createWarningCollector } from '../warning-collector';
import { findTasks, type FeatureLoss } from './describe-loss';
import { ENCLOSING_FEATURES, FEATURE_LOSSES, PROJECT_FEATURES, type ProjectFeature } from './field-features';

/** What a format can hold. */
export interface FormatCapabilities {
  /** Every feature that is not listed here is reported as a loss when a project uses it. */
  supportedFeatures: readonly ProjectFeature[];
  /**
   * Losses that only this format has, by warning code. One whose code is a feature replaces that feature's check, which
   * suits a feature that the format holds in part.
   */
  otherLosses?: Record<string, FeatureLoss>;
}

/** Returns the `constraints` check of a format that has only `constraintTypes`. */
export function describeConstraintLoss(constraintTypes: readonly ConstraintType[]): FeatureLoss {
  return {
    ...FEATURE_LOSSES.constraints,
    findSubjects: findTasks(
      ({ constraintType }) => constraintType !== 'ASAP' && !constraintTypes.includes(constraintType),
    ),
  };
}

function isReported(feature: ProjectFeature, { supportedFeatures, otherLosses = {} }: FormatCapabilities): boolean {
  const enclosing = ENCLOSING_FEATURES[feature];
  const isEnclosingLost = enclosing !== undefined && !supportedFeatures.includes(enclosing) && !otherLosses[enclosing];
  return !supportedFeatures.includes(feature) && !isEnclosingLost;
}

/** Returns one warning for each feature that `project` uses and the format lacks. */
export function listFormatLosses(project: Project, capabilities: FormatCapabilities): FileWarning[] {
  const features = PROJECT_FEATURES.filter((feature) => isReported(feature, capabilities));
  const losses: Record<string, FeatureLoss> = {
    ...Object.fromEntries(features.map((feature) => [feature, FEATURE_LOSSES[feature]])),
    ...capabilities.otherLosses,
  };
  const warnings = createWarningCollector(losses);
  for (const [code, { findSubjects }] of Object.entries(losses)) {
    for (const subject of findSubjects(project)) warnings.add(code, subject);
  }
  return warnings.list();
}
