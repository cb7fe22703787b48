import express from 'express';

import { startHttpServer } from '../httpServer.js';
import { createPaymentsApi } from './api.js';
import { createChallengePages } from './challengePages.js';
import { createPaymentStore } from './payments.js';

const API_KEY = 'development-api-key';
const WEBHOOK_KEY = 'development-webhook-key';

/**
 * A gateway on loopback that speaks the Hyperswitch API. Returns the `settings` that point the
 * server at it, `stop()`, and the controls of api.js and payments.js.
 */
export async function startGateway({ publicUrl }) {
  const httpServer = await startHttpServer();
  const store = createPaymentStore({
    gatewayUrl: httpServer.url,
    webhookUrl: `${publicUrl}/payments/webhook`,
    webhookKey: WEBHOOK_KEY,
  });
  const { router, ...faultControls } = createPaymentsApi(store, API_KEY);
  httpServer.setHandler(express().use(createChallengePages(store), router));

  return {
    ...faultControls,
    payments: store.payments,
    updatePayment: store.updatePayment,
    disputePayment: store.disputePayment,
    sendWebhook: store.sendWebhook,
    settings: {
      PAYMENTS_URL: httpServer.url,
      PAYMENTS_API_KEY: API_KEY,
      PAYMENTS_WEBHOOK_KEY: WEBHOOK_KEY,
      PAYMENTS_APP_RETURN_URL: `${httpServer.url}/finished`,
      APPLE_PAY_MERCHANT_ID: 'merchant.example.naveta',
      GOOGLE_PAY_ENVIRONMENT: 'TEST',
      GOOGLE_PAY_GATEWAY: 'example',
      GOOGLE_PAY_GATEWAY_MERCHANT_ID: 'naveta_development',
    },
    stop() {
      store.clearTimers();
      return httpServer.stop();
    },
  };
}
