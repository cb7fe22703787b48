import { addressRoutes } from './addresses.js';
import { messageRoutes } from './messages.js';
import { runRoutes } from './runs.js';
import { trustRoutes } from './trust.js';

export const doorRoutes = { ...addressRoutes, ...messageRoutes, ...runRoutes, ...trustRoutes };
