import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pressControl, pressText, selectSegment, typeText } from '@test/support/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import type { HistoryRecord } from '@/lib/model/types';

const OPTIONS = { today: '2027-01-04' };
const PLAN = buildProject({
  tasks: { Walls: { durationDays: 5, fixedCost: 250_000 }, Joists: 5, Deck: 2 },
  dependencies: [
    ['Walls', 'Joists'],
    ['Joists', 'Deck'],
  ],
  resources: { Bricklayers: {}, Carpenters: {} },
  assignments: [
    ['Walls', 'Bricklayers'],
    ['Joists', 'Carpenters'],
    ['Deck', 'Carpenters'],
  ],
});
const CARPENTERS_PATH = 'look-ahead?resourceId=Carpenters';

async function turnOnSwitch(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await advanceTime();
}

describe('Look-ahead', () => {
  test('is two taps from a resource', async () => {
    await renderProject(PLAN, 'resources', OPTIONS);

    await pressText('Carpenters');
    await pressText('Look-ahead');

    expect(screen.getByLabelText(/^Joists, .*Waits for Walls \(Bricklayers\)/)).toBeOnTheScreen();
  });

  test('choosing a resource hides the other work', async () => {
    await renderProject(PLAN, 'look-ahead', OPTIONS);

    await pressControl('Look ahead for All work');
    await pressControl(/^Bricklayers, Resource/);

    expect(screen.getByText('Walls')).toBeOnTheScreen();
    expect(screen.queryByText('Joists')).toBeNull();
  });

  test('a week with no work shows the next work', async () => {
    await renderProject(PLAN, CARPENTERS_PATH, OPTIONS);

    await selectSegment('Weeks', '1 week');

    expect(screen.getByText('Next is Joists, on Mon 11 Jan.')).toBeOnTheScreen();
  });

  test('"Send as text" shares a message', async () => {
    const { services } = await renderProject(PLAN, CARPENTERS_PATH, OPTIONS);

    await pressControl('Send as text');

    expect(services.shareSheet.sharedTexts).toEqual([expect.stringContaining('After your Joists')]);
  });

  test.each([
    ['Share PDF', 'pdf', 'application/pdf'],
    ['Calendar file', 'ics', 'text/calendar'],
  ])('"%s" shares a file named after the resource', async (label, extension, mimeType) => {
    const { services } = await renderProject(PLAN, CARPENTERS_PATH, OPTIONS);

    await pressControl(label);

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { name: `Look-ahead – Carpenters – Test plan.${extension}`, mimeType },
    ]);
  });

  test('a failure to send shows an error', async () => {
    const { services } = await renderProject(PLAN, 'look-ahead', OPTIONS);
    jest.spyOn(services.shareSheet, 'shareText').mockRejectedValue(new Error('No activity'));

    await pressControl('Send as text');

    expect(screen.getByText('The text could not be sent')).toBeOnTheScreen();
  });
});

describe('Weekly report', () => {
  test('the PDF is portrait and has the comment', async () => {
    const { services } = await renderProject(PLAN, 'report', OPTIONS);
    await typeText('Your comment', 'Choose the tiles');

    await pressControl('Share PDF');

    expect(services.pdfPrinter.printedDocuments).toMatchObject([
      { pageWidth: 595, pageHeight: 842, html: expect.stringContaining('Choose the tiles') },
    ]);
  });

  test('money appears only when switched on', async () => {
    const { services } = await renderProject(PLAN, 'report', OPTIONS);

    await pressControl('Send as text');
    await turnOnSwitch('Show money');
    await pressControl('Send as text');

    expect(services.shareSheet.sharedTexts.map((text) => text.includes('2,500'))).toEqual([false, true]);
  });

  test('finish confidence appears when switched on', async () => {
    const { services } = await renderProject(PLAN, 'report', OPTIONS);
    await turnOnSwitch('Show finish confidence');
    await advanceTime(5000);

    await pressControl('Send as text');

    expect(services.shareSheet.sharedTexts[0]).toContain('80% chance by');
  });

  test('choosing an earlier update lengthens the period', async () => {
    const record: HistoryRecord = {
      statusDate: '2027-01-08',
      finish: '2027-01-19',
      milestoneDates: {},
      percentComplete: 0,
      pv: 0,
      ev: 0,
      ac: 0,
    };
    const history = [record, { ...record, statusDate: '2027-01-15' }];
    await renderProject({ ...PLAN, history }, 'report', { today: '2027-01-22' });

    await pressControl(/^Since the update of/);
    await pressControl('Fri 8 Jan');

    expect(screen.getByText('9–22 Jan')).toBeOnTheScreen();
  });

  test('leaving with an unsent comment asks first', async () => {
    await renderProject(PLAN, 'overview', OPTIONS);
    await pressControl('Project menu');
    await pressControl('Reports');
    await pressControl('Weekly report');
    await typeText('Your comment', 'Choose the tiles');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test.each(['look-ahead', 'report'])('%s of an empty plan offers to add tasks', async (path) => {
  await renderProject(buildProject(), path, OPTIONS);

  expect(screen.getByLabelText('Add tasks')).toBeOnTheScreen();
});
