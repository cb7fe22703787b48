import { startGateway } from './gateway/index.js';
import { startIdentityProvider } from './identityProvider/index.js';
import { startMailbox } from './mailbox.js';

/**
 * Starts the loopback servers that speak the outside services' real protocols. `settings` holds
 * every server setting but DATABASE_URL, so the production adapters run against them.
 */
export async function startStandIns({ publicUrl }) {
  const mailbox = await startMailbox();
  const gateway = await startGateway({ publicUrl });
  const identityProvider = await startIdentityProvider({ publicUrl });
  return {
    mailbox,
    gateway,
    identityProvider,
    settings: {
      APP_SECRET: 'a development secret that protects nothing',
      PUBLIC_URL: publicUrl,
      SUPPORT_EMAIL: 'support@naveta.example',
      MAIL_FROM: 'Naveta <mail@naveta.example>',
      ...mailbox.settings,
      ...gateway.settings,
      ...identityProvider.settings,
    },
    stop: () => Promise.all([mailbox.stop(), gateway.stop(), identityProvider.stop()]),
  };
}
