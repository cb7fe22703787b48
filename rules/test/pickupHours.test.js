import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getAvailability, getLocalTime, listWeekHours, parsePickupHours } from '../src/index.js';

const MONDAY_EVENING = { days: [1], fromHour: 17, toHour: 20 };

describe('getLocalTime', () => {
  it('starts Monday at 22:00 UTC in winter', () => {
    assert.deepEqual(getLocalTime(new Date('2026-10-25T22:00Z')), { day: 1, hour: 0 });
  });

  it('is three hours ahead of UTC in summer', () => {
    assert.deepEqual(getLocalTime(new Date('2026-07-05T20:59Z')), { day: 7, hour: 23 });
  });
});

describe('getAvailability', () => {
  const cases = [
    [{ day: 1, hour: 16 }, 'later_today'],
    [{ day: 1, hour: 17 }, 'now'],
    [{ day: 1, hour: 20 }, 'another_day'],
    [{ day: 2, hour: 18 }, 'another_day'],
  ];
  for (const [localTime, expectedAvailability] of cases) {
    it(`is ${expectedAvailability} on day ${localTime.day} at ${localTime.hour}:00`, () => {
      assert.equal(getAvailability(MONDAY_EVENING, localTime), expectedAvailability);
    });
  }
});

describe('listWeekHours', () => {
  it('ends the week at 167', () => {
    assert.deepEqual(listWeekHours({ days: [1, 7], fromHour: 22, toHour: 24 }), [22, 23, 166, 167]);
  });
});

describe('parsePickupHours', () => {
  it('sorts the days and drops repeats', () => {
    assert.deepEqual(parsePickupHours({ ...MONDAY_EVENING, days: [5, 1, 5] }).value.days, [1, 5]);
  });

  it('refuses an empty interval', () => {
    assert.equal(
      parsePickupHours({ ...MONDAY_EVENING, toHour: 17 }).error.code,
      'pickup_hours_reversed',
    );
  });
});
