import { z } from 'zod';

import { getProgress } from './service.js';

const weekSchema = z
  .strictObject({
    startDay: z.iso.date(),
    bottles: z.int(),
    dailyBottles: z.array(z.int()).length(7),
  })
  .meta({ id: 'ProgressWeek', description: 'Monday to Sunday, in Europe/Bucharest' });

const roleProgressSchema = z.strictObject({
  bottles: z.int(),
  completedOrderCount: z.int(),
  weeks: z.array(weekSchema),
});

export const progressRoutes = [
  {
    method: 'get',
    path: '/progress',
    summary: "The caller's totals in each role, and bottles by week with the current week last",
    response: z.strictObject({
      recycler: roleProgressSchema.extend({ earnedBani: z.int() }),
      collector: roleProgressSchema.extend({ profitBani: z.int() }),
    }),
    respond: (context, { caller }) => getProgress(context, caller.id),
  },
];
