import { createExpoConfig } from '@naveta/mobile/config/expo.config.js';

/** The production configuration under its own identifier, so both apps fit on one phone. */
export default function createDevelopmentConfig({ projectRoot }) {
  const config = createExpoConfig({
    projectRoot,
    applicationId: 'ro.naveta.app.dev',
    googleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
    // Required by the wallet's plugin. The dev entry hands in its own sheet.
    appleMerchantId: 'merchant.ro.naveta.app.dev',
  });
  return { ...config, platforms: [...config.platforms, 'web'], web: { favicon: config.icon } };
}
