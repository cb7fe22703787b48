import { systemClock } from './clock.js';
import { createGateway } from './gateway.js';
import { createIdentityProviders } from './identityProviders.js';
import { createMailer } from './mailer.js';

/** Builds everything through which the server reaches the outside world. */
export function createAdapters(settings) {
  return {
    clock: systemClock,
    mailer: createMailer(settings),
    gateway: createGateway(settings),
    identityProviders: createIdentityProviders(settings),
  };
}
