import { buildOverloadedProject } from '@test/builders/overloaded-project';
import { advanceTime, renderProject } from '@test/support/render-app';
import { pickDate, pressControl } from '@test/support/user-actions';
import { screen } from '@testing-library/react-native';

// The stock mock runs no animation or reaction, and these tests depend on both.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Jest does not compile the sheet's worklets, which the real Reanimated requires.
jest.mock('@gorhom/bottom-sheet', () => ({ ...jest.requireActual('@gorhom/bottom-sheet/mock'), __esModule: true }));

const PAINTING_DATE = '2029-06-04';

async function renderLoad(): Promise<void> {
  const project = buildOverloadedProject({
    tasks: { Wiring: 3, Painting: { durationDays: 2, constraintType: 'SNET', constraintDate: PAINTING_DATE } },
    resources: { Crew: {}, Painter: {} },
    assignments: [
      ['Wiring', 'Crew'],
      ['Painting', 'Painter'],
    ],
  });
  await renderProject(project, 'resources?view=load');
}

async function scrollToPainting(): Promise<void> {
  await pickDate(/go to date$/, PAINTING_DATE);
  await advanceTime(500);
}

function listRowLabels(): string[] {
  return screen.getAllByLabelText(/, max 1.0$/).map(({ props }) => props.accessibilityLabel);
}

test('hiding idle resources leaves those with work on the days in view', async () => {
  await renderLoad();

  await pressControl('Hide idle resources');

  expect(listRowLabels()).toEqual(['Crew, max 1.0']);
});

test('the hidden resources change with the dates in view', async () => {
  await renderLoad();
  await pressControl('Hide idle resources');

  await scrollToPainting();

  expect(listRowLabels()).toEqual(['Painter, max 1.0']);
});

test('the week view opens on the dates that were in view', async () => {
  await renderLoad();
  await scrollToPainting();

  await pressControl('Weeks');

  expect(screen.getByLabelText(/^Painter, .* peak 1.0 of 1.0$/)).toBeOnTheScreen();
});
