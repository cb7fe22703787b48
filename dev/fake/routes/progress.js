import { getLocalDay, summarizeProgress } from '@naveta/rules';

function countBottles(orders) {
  const counts = { bottles: 0, completedOrderCount: orders.length, bottlesByDay: {} };
  for (const { completedAt, finalCount } of orders) {
    const day = getLocalDay(new Date(completedAt));
    counts.bottles += finalCount;
    counts.bottlesByDay[day] = (counts.bottlesByDay[day] ?? 0) + finalCount;
  }
  return counts;
}

export const progressRoutes = {
  'GET /progress': {
    handle({ store, user }) {
      const orders = store.orders.filter(({ status }) => status === 'completed');
      const recycler = countBottles(orders.filter(({ recyclerId }) => recyclerId === user.id));
      const collector = countBottles(orders.filter(({ collectorId }) => collectorId === user.id));
      return summarizeProgress({ recycler, collector }, getLocalDay(store.clock.now()));
    },
  },
};
