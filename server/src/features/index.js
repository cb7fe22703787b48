import { accountFeature } from './account/index.js';
import { addressesFeature } from './addresses/index.js';
import { authFeature } from './auth/index.js';
import { depositsFeature } from './deposits/index.js';
import { mailFeature } from './mail/index.js';
import { messagesFeature } from './messages/index.js';
import { notificationsFeature } from './notifications/index.js';
import { operatorFeature } from './operator/index.js';
import { ordersFeature } from './orders/index.js';
import { pagesFeature } from './pages/index.js';
import { placesFeature } from './places/index.js';
import { progressFeature } from './progress/index.js';
import { runsFeature } from './runs/index.js';
import { systemFeature } from './system/index.js';
import { trustFeature } from './trust/index.js';
import { walletFeature } from './wallet/index.js';
import { withdrawalsFeature } from './withdrawals/index.js';

/**
 * Every member of a feature is optional:
 *
 * - `defineModels(sequelize)`.
 * - `routes`: see http/mountRoute.js.
 * - `jobs`: see worker/worker.js.
 * - `loadReferenceData(database)`: runs after the migrations, in their transaction.
 * - `getPublicSettings(context)`: an object merged into GET /settings.
 * - `exportUserData(context, userId)`: an object merged into the user's data export.
 * - `assertUserDeletable(context, user)`: throws a RuleError while deletion must wait.
 * - `eraseUserData(context, userId)`: runs in the transaction that deletes the account.
 */
export const FEATURES = [
  accountFeature,
  addressesFeature,
  authFeature,
  depositsFeature,
  mailFeature,
  messagesFeature,
  notificationsFeature,
  operatorFeature,
  ordersFeature,
  pagesFeature,
  placesFeature,
  progressFeature,
  runsFeature,
  systemFeature,
  trustFeature,
  walletFeature,
  withdrawalsFeature,
];
