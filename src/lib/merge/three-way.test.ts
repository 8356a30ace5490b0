import { buildProject } from '@test/builders/build-project';
import { buildLogEntry } from '@test/builders/log-entry';
import fc from 'fast-check';

import { changeProgress } from '../edits/progress';
import { parseProject, serializeProject } from '../formats/gan/gan-document';
import { createAuthorId, stampChanges, stampVersion1Values } from '../model/change-stamps';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { mergeCopy } from './apply-updates';
import { listStructuralDifferences } from './structural-differences';
import { listUpdates } from './updates';

const plan = buildProject({
  tasks: { A: { durationDays: 5, percentComplete: 20, actualStart: '2027-01-04' } },
  resources: { Crew: {} },
  assignments: [['A', 'Crew']],
});

function importCopy(project: Project, id: string): Project {
  return { ...parseProject(serializeProject(project)), id };
}

function editTask(project: Project, fields: Partial<Task>): Project {
  return stampChanges(project, { ...project, tasks: [{ ...project.tasks[0], ...fields }] });
}

function setCost(project: Project, actualCost: number): Project {
  return stampChanges(project, { ...project, assignments: [{ ...project.assignments[0], actualCost }] });
}

function listSafeFlags(local: Project, sender: Project): boolean[] {
  return listUpdates(local, importCopy(sender, 'file')).map(({ isSafe }) => isSafe);
}

function mergeSafeUpdates(local: Project, sender: Project): Project {
  const file = importCopy(sender, 'file');
  return mergeCopy(
    local,
    file,
    listUpdates(local, file).filter(({ isSafe }) => isSafe),
  );
}

const site = importCopy(plan, 'site');

test('a value that the sender did not change is not offered after a local correction', () => {
  expect(listSafeFlags(editTask(plan, { percentComplete: 10 }), site)).toEqual([]);
});

test('a lower percent that only the sender entered is safe', () => {
  expect(listSafeFlags(plan, editTask(site, { percentComplete: 10 }))).toEqual([true]);
});

test('a value that both changed is not safe', () => {
  expect(listSafeFlags(editTask(plan, { percentComplete: 30 }), editTask(site, { percentComplete: 60 }))).toEqual([
    false,
  ]);
});

describe('remaining work from the sender', () => {
  const merged = mergeSafeUpdates(plan, editTask(site, { remainingWork: { days: 9, from: '2027-01-05' } }));

  test('moves the finish', () => {
    expect(getSchedule(merged).finishDay - getSchedule(plan).finishDay).toBe(7);
  });

  test('does not change the percent', () => {
    expect(merged.tasks[0].percentComplete).toBe(20);
  });
});

test('"Days left" is no structural difference', () => {
  const sender = changeProgress(site, 'A', { kind: 'days-left', daysLeft: 9 }, '2027-01-06');

  expect(listStructuralDifferences(plan, sender)).toEqual([]);
});

describe('an actual cost on an assignment that was removed locally', () => {
  const local = { ...plan, assignments: [] };
  const sender = setCost(site, 100);

  test('is merged into its task', () => {
    expect(mergeSafeUpdates(local, sender).tasks[0].actualFixedCost).toBe(100);
  });

  test('is replaced by the sender’s next total', () => {
    expect(mergeSafeUpdates(mergeSafeUpdates(local, sender), setCost(sender, 250)).tasks[0].actualFixedCost).toBe(250);
  });

  test('is not offered again after it was declined', () => {
    expect(listSafeFlags(mergeCopy(local, sender, []), sender)).toEqual([]);
  });
});

test('an actual cost that the sender replaces in a second round is safe', () => {
  const firstRound = setCost(site, 100);

  expect(listSafeFlags(mergeSafeUpdates(plan, firstRound), setCost(firstRound, 250))).toEqual([true]);
});

test('a declined update is not offered again', () => {
  const sender = editTask(site, { notes: 'Rock' });

  expect(listSafeFlags(mergeCopy(plan, sender, []), sender)).toEqual([]);
});

test('an older file offers nothing after a newer one', () => {
  const older = editTask(site, { notes: 'Clay' });

  expect(listSafeFlags(mergeSafeUpdates(plan, editTask(older, { notes: 'Rock' })), older)).toEqual([]);
});

test('a change that was shared and then undone is not safe', () => {
  expect(listSafeFlags(plan, importCopy(editTask(plan, { notes: 'Undone' }), 'site'))).toEqual([false]);
});

test('edits on two phones that restored one backup are a conflict', () => {
  const [earlier, later] = ['2027-01-05T09:00:00.000Z', '2027-01-06T09:00:00.000Z'].map((updatedAt) =>
    stampChanges(
      plan,
      { ...plan, updatedAt, tasks: [{ ...plan.tasks[0], notes: updatedAt }] },
      createAuthorId(plan.id, updatedAt),
    ),
  );

  expect(listSafeFlags(earlier, later)).toEqual([false]);
  expect(listSafeFlags(later, earlier)).toEqual([false]);
});

describe('a log entry of the sender', () => {
  const sender = stampChanges(site, { ...site, log: [buildLogEntry({ note: 'Rain' })] });

  test('is merged', () => {
    expect(mergeSafeUpdates(plan, sender).log).toEqual(sender.log);
  });

  test('is not offered again after it was deleted locally', () => {
    const merged = mergeSafeUpdates(plan, sender);

    expect(listSafeFlags(stampChanges(merged, { ...merged, log: [] }), sender)).toEqual([]);
  });
});

describe('a copy in format version 1', () => {
  const local = stampVersion1Values(plan);
  const buildSender = (fields: Partial<Task>): Project =>
    stampVersion1Values({ ...site, tasks: [{ ...site.tasks[0], ...fields }] });

  test.each([
    [{ percentComplete: 60 }, true],
    [{ percentComplete: 10 }, false],
    [{ notes: 'Rock' }, true],
  ])('with %j is safe: %s', (fields, isSafe) => {
    expect(listSafeFlags(local, buildSender(fields))).toEqual([isSafe]);
  });

  describe('whose "Days left" changed a duration', () => {
    const sender = buildSender({ durationDays: 10, percentComplete: 40 });

    test('gives the sender’s finish', () => {
      expect(getSchedule(mergeSafeUpdates(local, sender)).finishInstant).toBe(getSchedule(sender).finishInstant);
    });

    test('keeps the planned duration', () => {
      expect(mergeSafeUpdates(local, sender).tasks[0].durationDays).toBe(5);
    });

    test('has no structural difference', () => {
      expect(listStructuralDifferences(local, sender)).toEqual([]);
    });

    test('offers nothing a second time', () => {
      expect(listSafeFlags(mergeSafeUpdates(local, sender), sender)).toEqual([]);
    });
  });

  test('with another duration and the same progress offers nothing', () => {
    expect(listSafeFlags(local, buildSender({ durationDays: 10 }))).toEqual([]);
  });

  test('is not safe for a value that was corrected locally', () => {
    expect(listSafeFlags(editTask(local, { percentComplete: 10 }), buildSender({}))).toEqual([false]);
  });

  test('does not offer to clear a local note', () => {
    expect(listSafeFlags(editTask(local, { notes: 'Mine' }), buildSender({}))).toEqual([]);
  });
});

test('over any rounds among a planner and two senders, an update follows from the edits that each has seen', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('edit', 'accept', 'decline'),
    index: fc.nat(2),
    offset: fc.constantFrom(1, 2),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 8, maxLength: 25 }), (steps) => {
      const copies = [plan, site, importCopy(plan, 'second site')].map((project) => ({
        project,
        seenSteps: new Set<number>(),
      }));
      steps.forEach(({ action, index, offset }, stepIndex) => {
        const [local, sender] = [copies[index], copies[(index + offset) % 3]];
        if (action === 'edit') {
          local.project = editTask(local.project, { notes: `Note ${stepIndex}` });
          local.seenSteps.add(stepIndex);
          return;
        }
        const hasUnseenStep = (first: typeof local, second: typeof local): boolean =>
          [...first.seenSteps].some((step) => !second.seenSteps.has(step));
        const isOffered =
          hasUnseenStep(sender, local) && local.project.tasks[0].notes !== sender.project.tasks[0].notes;
        const updates = listUpdates(local.project, sender.project);

        expect(updates.map(({ isSafe }) => isSafe)).toEqual(isOffered ? [!hasUnseenStep(local, sender)] : []);

        local.project = mergeCopy(local.project, sender.project, action === 'accept' ? updates : []);
        local.seenSteps = new Set([...local.seenSteps, ...sender.seenSteps]);
        if (isOffered && action === 'decline') local.seenSteps.add(stepIndex);
      });
    }),
    { seed: 12, numRuns: 300 },
  );
});
