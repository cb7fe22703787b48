import { orderActionRoutes } from './actionRoutes.js';
import { deadlineJob, reminderJob } from './jobs.js';
import { defineOrderModels } from './models.js';
import { orderReadRoutes } from './readRoutes.js';
import { assertNoLiveOrders, eraseOrderData, exportOrders } from './userData.js';

export const ordersFeature = {
  defineModels: defineOrderModels,
  routes: [...orderReadRoutes, ...orderActionRoutes],
  jobs: [deadlineJob, reminderJob],
  exportUserData: exportOrders,
  assertUserDeletable: assertNoLiveOrders,
  eraseUserData: eraseOrderData,
};
