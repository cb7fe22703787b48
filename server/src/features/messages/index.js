import { messageJobs } from './jobs.js';
import { defineMessageModels } from './model.js';
import { messageRoutes } from './routes.js';
import { eraseMessages, exportMessages } from './userData.js';

export const messagesFeature = {
  defineModels: defineMessageModels,
  routes: messageRoutes,
  jobs: messageJobs,
  exportUserData: exportMessages,
  eraseUserData: eraseMessages,
};
