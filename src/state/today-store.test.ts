import { createFakeServices } from '@test/fakes/create-fake-services';

import { createTodayStore } from './today-store';

test('today changes at midnight', () => {
  const services = createFakeServices();
  const store = createTodayStore(services);

  services.clock.passMidnight();

  expect(store.getState().today).toBe('2027-01-05');
});

test('today is refreshed when the app returns to the foreground', () => {
  const services = createFakeServices();
  const store = createTodayStore(services);
  services.clock.setToday('2027-01-08');

  services.foreground.setForeground(true);

  expect(store.getState().today).toBe('2027-01-08');
});
