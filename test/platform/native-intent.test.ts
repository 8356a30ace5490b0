import { redirectSystemPath } from '@/app/+native-intent';

test.each([
  ['file:///documents/Inbox/plan.gan', true, '/'],
  ['content://mail/attachments/412', true, '/'],
  ['content://mail/attachments/412', false, null],
  ['ganttfold:///settings', true, 'ganttfold:///settings'],
])('%s with initial %s routes to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
