// A day is a 'YYYY-MM-DD' string in Romanian time. Weeks start on Monday.

import { DAY_MS, TIME_ZONE } from './limits.js';
import { calculateProfit, calculateReward } from './money/rates.js';

const PROGRESS_WEEK_COUNT = 12;

const DAYS_PER_WEEK = 7;

/** The bottle count of each milestone, by role. Milestones pay nothing. */
const MILESTONES = [
  { name: 'bag', recycler: 10, collector: 50 },
  { name: 'crate', recycler: 100, collector: 250 },
  { name: 'cart', recycler: 250, collector: 1000 },
  { name: 'car', recycler: 500, collector: 5000 },
  { name: 'van', recycler: 1000, collector: 20_000 },
  { name: 'truck', recycler: 5000, collector: 100_000 },
];

export function listMilestones(role, bottles) {
  return MILESTONES.map(({ name, [role]: target }) => ({
    name,
    bottles: target,
    isReached: bottles >= target,
  }));
}

export function getLocalDay(date) {
  // The Swedish locale writes dates in ISO 8601 order.
  return date.toLocaleDateString('sv-SE', { timeZone: TIME_ZONE });
}

/** Day strings parse as UTC, so the arithmetic is free of daylight saving time. */
function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the Monday on which the oldest reported week starts. */
export function getProgressStartDay(today) {
  const daysSinceMonday = (new Date(today).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(today, -daysSinceMonday - (PROGRESS_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

function summarizeRole({ bottles, completedOrderCount, bottlesByDay }, firstDay) {
  const weeks = Array.from({ length: PROGRESS_WEEK_COUNT }, (_, weekIndex) => {
    const startDay = addDays(firstDay, weekIndex * DAYS_PER_WEEK);
    const dailyBottles = Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => bottlesByDay[addDays(startDay, dayIndex)] ?? 0,
    );
    return { startDay, bottles: dailyBottles.reduce((sum, count) => sum + count), dailyBottles };
  });
  return { bottles, completedOrderCount, weeks };
}

/** Builds the body of GET /progress. Each role gives `{ bottles, completedOrderCount, bottlesByDay }`. */
export function summarizeProgress({ recycler, collector }, today) {
  const firstDay = getProgressStartDay(today);
  return {
    recycler: {
      ...summarizeRole(recycler, firstDay),
      earnedBani: calculateReward(recycler.bottles),
    },
    collector: {
      ...summarizeRole(collector, firstDay),
      profitBani: calculateProfit(collector.bottles),
    },
  };
}
