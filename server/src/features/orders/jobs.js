import { TRANSITIONS, canTransition } from '@naveta/rules';
import { Op } from 'sequelize';

import { createRowJob } from '../../worker/jobFactories.js';
import { applyTransition } from './applyTransition.js';
import { sendReminder } from './reminders.js';

function applyDeadline(context, order) {
  const action = Object.keys(TRANSITIONS).find((candidate) =>
    canTransition({ status: order.status, role: 'system' }, candidate),
  );
  return applyTransition(context, order, action);
}

export const deadlineJob = createRowJob({
  name: 'apply order deadlines',
  modelName: 'Order',
  getDueFilter: (now) => ({ deadlineAt: { [Op.lte]: now } }),
  sortAttribute: 'deadlineAt',
  processRow: applyDeadline,
});

export const reminderJob = createRowJob({
  name: 'send order reminders',
  modelName: 'Order',
  getDueFilter: (now) => ({ reminderAt: { [Op.lte]: now } }),
  sortAttribute: 'reminderAt',
  processRow: sendReminder,
});
