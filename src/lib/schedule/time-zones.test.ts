import { execFileSync } from 'node:child_process';

function calculateInZone(timeZone) {
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'test/support/print-seeded-schedules.ts'], options),
  );
}

const utcResults = calculateInZone('UTC');

describe.each(['America/New_York', 'America/Los_Angeles', 'Asia/Shanghai', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    let results;
    beforeAll(() => {
      results = calculateInZone(timeZone);
    });

    test('seeded plans have the dates that they have in UTC', () => {
      expect(results).toEqual(utcResults);
    });

    test('three days from Friday 12 March end on Tuesday, across the US clock change', () => {
      expect(results[0]).toEqual([['2027-03-12', 'Tue 16 Mar']]);
    });

    test('a stored date is the same day', () => {
      expect(results[1]).toEqual([['2027-01-11', 'Mon 11 Jan']]);
    });
  },
);
