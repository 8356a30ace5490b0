import type { DependencyType, ResourceType } from '../model/types';

/** `rate` is in whole currency units: per hour for work, per unit for a material. */
interface ExampleResource {
  name: string;
  type: ResourceType;
  rate: number;
  maxUnits?: number;
  materialLabel?: string;
}

export const EXAMPLE_RESOURCES = {
  manager: { name: 'Site manager', type: 'work', rate: 48 },
  labourers: { name: 'Labourers', type: 'work', rate: 24, maxUnits: 3 },
  electricians: { name: 'Electricians', type: 'work', rate: 44, maxUnits: 2 },
  plumbers: { name: 'Plumbers', type: 'work', rate: 42, maxUnits: 2 },
  ventilation: { name: 'Ventilation fitters', type: 'work', rate: 46, maxUnits: 2 },
  carpenters: { name: 'Carpenters', type: 'work', rate: 38, maxUnits: 2 },
  plasterers: { name: 'Plasterers', type: 'work', rate: 34, maxUnits: 2 },
  tilers: { name: 'Tilers', type: 'work', rate: 35, maxUnits: 2 },
  decorators: { name: 'Decorators', type: 'work', rate: 30, maxUnits: 2 },
  board: { name: 'Plasterboard', type: 'material', rate: 12, materialLabel: 'sheets' },
  tiles: { name: 'Porcelain tiles', type: 'material', rate: 36, materialLabel: 'm²' },
  fees: { name: 'Fees and hire', type: 'cost', rate: 0 },
  suppliers: { name: 'Supplier orders', type: 'cost', rate: 0 },
} satisfies Record<string, ExampleResource>;

export type ExampleResourceKey = keyof typeof EXAMPLE_RESOURCES;

/** A predecessor's name (finish to start), or its name with the link's type and lag. */
export type ExampleLink = string | [predecessorName: string, type: DependencyType, lagDays: number];

/** A duration of 0 makes a milestone. An amount is units of work, a quantity of material or a cost. */
export type ExampleTask = [
  name: string,
  durationDays: number,
  predecessors: ExampleLink[],
  amounts?: Partial<Record<ExampleResourceKey, number>>,
];

export const EXAMPLE_PHASES: Record<string, ExampleTask[]> = {
  'Set-up': [
    ['Keys received', 0, []],
    ['Survey the unit', 2, ['Keys received'], { manager: 1 }],
    ['Hoarding and protection', 2, ['Keys received'], { labourers: 2, fees: 650 }],
    ['Isolate old services', 1, ['Survey the unit'], { electricians: 1, plumbers: 1 }],
    ['Order kitchen equipment', 2, ['Survey the unit'], { manager: 0.5, suppliers: 15000 }],
  ],
  'Strip-out': [
    ['Remove shop fittings', 2, ['Isolate old services', 'Hoarding and protection'], { labourers: 3, fees: 480 }],
    ['Take down ceilings', 2, ['Remove shop fittings'], { labourers: 3 }],
    ['Lift old flooring', 2, ['Take down ceilings'], { labourers: 2, fees: 320 }],
    ['Cut drainage trench', 2, ['Lift old flooring'], { labourers: 2, fees: 540 }],
    ['Shell ready', 0, ['Cut drainage trench']],
  ],
  'First fix': [
    ['Lay drains', 2, ['Shell ready'], { plumbers: 2 }],
    ['Frame partitions', 3, ['Shell ready'], { carpenters: 2 }],
    ['Extract ductwork', 6, [['Frame partitions', 'SS', 2]], { ventilation: 2, suppliers: 3800 }],
    ['Electrical first fix', 6, ['Frame partitions'], { electricians: 2 }],
    ['Water and waste pipes', 5, ['Lay drains', 'Frame partitions'], { plumbers: 2 }],
    ['Fire alarm cabling', 2, [['Electrical first fix', 'SS', 4]], { electricians: 1 }],
    ['Pressure test', 1, ['Water and waste pipes'], { plumbers: 1 }],
    ['Services inspected', 0, ['Electrical first fix', 'Extract ductwork', 'Fire alarm cabling', 'Pressure test']],
  ],
  Finishes: [
    ['Board walls and ceiling', 4, ['Services inspected'], { plasterers: 2, board: 86 }],
    ['Skim plaster', 3, ['Board walls and ceiling'], { plasterers: 2 }],
    ['Level the floor', 1, ['Skim plaster'], { tilers: 2 }],
    ['Tile the floor', 4, [['Level the floor', 'FS', 2]], { tilers: 2, tiles: 94 }],
    ['First coat of paint', 2, [['Skim plaster', 'FS', 2]], { decorators: 2 }],
    ['Hang doors', 2, ['Tile the floor'], { carpenters: 2 }],
    ['Final decoration', 3, ['First coat of paint', 'Hang doors'], { decorators: 2 }],
  ],
  'Kitchen and counter': [
    ['Build counter off site', 14, ['Frame partitions'], { suppliers: 7200 }],
    ['Equipment delivered', 0, [['Order kitchen equipment', 'FS', 30]], { suppliers: 7500 }],
    ['Fit the counter', 3, ['Build counter off site', 'Hang doors'], { carpenters: 2 }],
    ['Install kitchen', 3, ['Equipment delivered', 'Tile the floor'], { plumbers: 1, ventilation: 1 }],
    ['Sinks and toilets', 2, ['Install kitchen'], { plumbers: 2 }],
    ['Lights and sockets', 3, ['Fit the counter', ['Final decoration', 'FF', 1]], { electricians: 2 }],
    ['Coffee machine and till', 1, ['Lights and sockets', 'Sinks and toilets'], { electricians: 1, plumbers: 1 }],
  ],
  Opening: [
    ['Shopfront and sign', 3, ['Final decoration'], { decorators: 1, suppliers: 2400 }],
    ['Test and certify', 2, ['Coffee machine and till'], { electricians: 1, ventilation: 1, fees: 780 }],
    ['Snagging', 2, ['Test and certify', 'Shopfront and sign'], { manager: 1, carpenters: 1 }],
    ['Deep clean', 1, ['Snagging'], { labourers: 3 }],
    ['Food safety visit', 1, ['Deep clean'], { manager: 0.5, fees: 210 }],
    ['Staff training', 2, ['Deep clean'], { fees: 900 }],
    ['Opening day', 0, ['Food safety visit', 'Staff training']],
  ],
};

export const EXAMPLE_NOTES: Record<string, string> = {
  'Cut drainage trench': 'The slab was thicker than the drawings show, so this took an extra day.',
  'Electrical first fix': 'Kitchen circuits are in. The distribution board arrives this week.',
  'Fire alarm cabling': 'Needs a third electrician, or it has to wait for the first fix.',
  'Level the floor': 'Keep everyone off it for two days.',
};

/** The task that took one day longer than its baseline. */
export const OVERRUN_TASK_NAME = 'Cut drainage trench';

/** Working days from the project's start to today. */
export const ELAPSED_DAY_COUNT = 17;
