import type { RateUnit, Resource, ResourceType } from '../model/types';
import { applyAmountFields, formatAmountField, type AmountKind, type AmountNotation } from './amount-fields';

type AmountField = 'maxUnits' | 'stdRate' | 'costPerUse';

/** A resource as it is typed. */
export interface ResourceForm extends Record<AmountField | 'name' | 'materialLabel', string> {
  type: ResourceType;
  rateUnit: RateUnit;
  managesOwnLabor: boolean;
}

const AMOUNT_KINDS_BY_TYPE: Record<ResourceType, Partial<Record<AmountField, AmountKind>>> = {
  work: { maxUnits: 'units', stdRate: 'money', costPerUse: 'money' },
  material: { stdRate: 'money' },
  cost: {},
};

export function createResourceForm(resource: Resource, notation: AmountNotation): ResourceForm {
  return {
    name: resource.name,
    type: resource.type,
    rateUnit: resource.rateUnit,
    managesOwnLabor: resource.managesOwnLabor,
    maxUnits: formatAmountField(resource.maxUnits, 'units', notation),
    stdRate: formatAmountField(resource.stdRate, 'money', notation),
    costPerUse: formatAmountField(resource.costPerUse, 'money', notation),
    materialLabel: resource.materialLabel ?? '',
  };
}

/** Returns `resource` with the fields that the form shows for its type. The hidden ones keep their saved values. */
export function parseResourceForm(resource: Resource, form: ResourceForm, notation: AmountNotation): Resource {
  const materialLabel = form.type === 'material' ? form.materialLabel.trim() || null : resource.materialLabel;
  const { type, rateUnit, managesOwnLabor } = form;
  const namedResource = { ...resource, name: form.name.trim(), type, rateUnit, managesOwnLabor, materialLabel };
  return applyAmountFields<AmountField, Resource>(namedResource, AMOUNT_KINDS_BY_TYPE[form.type], form, notation);
}
