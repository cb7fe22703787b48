import { defineAddressModels } from './model.js';
import { addressRoutes } from './routes.js';
import { listAddresses } from './service.js';

export const addressesFeature = {
  defineModels: defineAddressModels,
  routes: addressRoutes,
  exportUserData: async (context, userId) => ({
    savedAddresses: await listAddresses(context, userId),
  }),
  eraseUserData: ({ models }, userId) => models.SavedAddress.destroy({ where: { userId } }),
};
