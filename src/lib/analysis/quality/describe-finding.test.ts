import { buildBaselinedProject } from '@test/builders/baselined-project';
import type { ProjectSpec } from '@test/builders/build-project';

import { createDisplayFormat } from '../../text/display-format';
import { describeFinding } from './describe-finding';
import { getScheduleQuality } from './schedule-quality';

const TODAY = '2027-01-06';
const FORMAT = createDisplayFormat('en-GB', TODAY);

function listFindings(checkId: string, spec: ProjectSpec) {
  const project = buildBaselinedProject(spec, spec);
  const result = getScheduleQuality(project, TODAY).find(({ check }) => check.id === checkId)!;
  const nodes = result.status === 'not-applicable' ? [] : result.nodes;
  return nodes.map((node) => describeFinding(project, checkId, node, FORMAT));
}

test.each<[string, string[], ProjectSpec]>([
  [
    'missing-links',
    ['No predecessor', 'No successor', 'No links'],
    {
      tasks: { A: 1, B: 1, C: 1, D: 1, E: 5 },
      dependencies: [
        ['A', 'C'],
        ['B', 'E'],
      ],
    },
  ],
  ['leads', ['−1 day after A'], { tasks: { A: 3, B: 1 }, dependencies: [['A', 'B', 'FS', -1]] }],
  ['lags', ['2 days after A'], { tasks: { A: 3, B: 1 }, dependencies: [['A', 'B', 'FS', 2]] }],
  ['finish-to-start-links', ['Start to start from A'], { tasks: { A: 3, B: 1 }, dependencies: [['A', 'B', 'SS']] }],
  [
    'hard-constraints',
    ['Must start on 8 Jan'],
    { tasks: { A: { constraintType: 'MSO', constraintDate: '2027-01-08' } } },
  ],
  ['high-float', ['49 days of float'], { tasks: { A: 50, B: 1 } }],
  ['negative-float', ['2 days behind'], { tasks: { A: { durationDays: 5, deadline: TODAY } } }],
  ['long-durations', ['50 days'], { tasks: { A: 50, B: 1 } }],
  ['missed-finishes', ['Due 4 Jan, not finished'], { tasks: { A: 1 } }],
  ['invalid-dates', ['4–5 Jan'], { tasks: { A: 2 } }],
])('the tasks of %s read %p', (checkId, expectedFindings, spec) => {
  expect(listFindings(checkId, spec)).toEqual(expectedFindings);
});
