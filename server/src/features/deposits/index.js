import { RuleError } from '@naveta/rules';

import { depositJobs } from './jobs.js';
import { defineDepositModels } from './model.js';
import { depositRoutes } from './routes.js';
import { listDeposits } from './service.js';

/** The merchant values of the wallet sheets. A wallet that is not configured is null. */
function getPaymentSettings(settings) {
  return {
    merchantName: settings.PAYMENTS_MERCHANT_NAME,
    countryCode: settings.PAYMENTS_COUNTRY,
    returnUrl: settings.PAYMENTS_APP_RETURN_URL,
    wallets: {
      apple_pay: settings.APPLE_PAY_MERCHANT_ID
        ? { merchantIdentifier: settings.APPLE_PAY_MERCHANT_ID }
        : null,
      google_pay: settings.GOOGLE_PAY_GATEWAY
        ? {
            environment: settings.GOOGLE_PAY_ENVIRONMENT,
            gateway: settings.GOOGLE_PAY_GATEWAY,
            gatewayMerchantId: settings.GOOGLE_PAY_GATEWAY_MERCHANT_ID,
          }
        : null,
    },
  };
}

export const depositsFeature = {
  defineModels: defineDepositModels,
  routes: depositRoutes,
  jobs: depositJobs,
  getPublicSettings: ({ gateway, settings }) => ({
    payments: gateway ? getPaymentSettings(settings) : null,
  }),
  exportUserData: async (context, userId) => ({
    deposits: await listDeposits(context, { userId }),
  }),
  async assertUserDeletable({ models }, user) {
    const where = { userId: user.id, status: 'pending' };
    const pendingCount = await models.Deposit.count({ where });
    if (pendingCount > 0) throw new RuleError('deletion_blocked_by_pending_money');
  },
};
