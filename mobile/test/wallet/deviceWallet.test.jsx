// Runs the payment libraries' own JavaScript. Only their native modules are replaced.

import { readFileSync } from 'node:fs';
import { PAYMENT_SETTINGS } from '@naveta/dev/fake/routes/wallet.js';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { NativeModules, Platform } from 'react-native';
import { createFakeBackend, pressButton, renderApp } from '../support';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
// Jest resolves this package's "main" field. Metro uses its "react-native" field, as here.
jest.mock('@google/react-native-make-payment', () =>
  jest.requireActual('@google/react-native-make-payment/src'),
);

const nativePayments = { show: jest.fn(), complete: jest.fn() };
NativeModules.Payments = nativePayments;
if (Platform.OS === 'android') {
  NativeModules.GooglePayButtonConstantsModule = {
    loadConstants: () => ({ Themes: { Dark: 1, Light: 2 }, Types: { Pay: 6 } }),
  };
}
// The libraries look their native modules up when they are loaded.
const { deviceWallet } = require('../../services/device/deviceWallet');

const APPLE_TOKEN = '{"version":"EC_v1","data":"ZGF0YQ==","signature":"c2ln","header":{}}';
const GOOGLE_TOKEN = '{"signature":"c2ln\\u003d","protocolVersion":"ECv2","signedMessage":"{}"}';

/** What each native module sends and expects, as in Payments.mm and PaymentsModule.java. */
const platform = Platform.select({
  ios: {
    buttonLabel: 'Pay with Apple Pay',
    cancellationCode: 'payment_error',
    nativeResponse: {
      token: {
        paymentData: APPLE_TOKEN,
        paymentMethod: {
          displayName: 'Visa 0492',
          network: 'Visa',
          type: 'PKPaymentMethodTypeCredit',
        },
        transactionIdentifier: 'AB12',
      },
    },
    expectedMethodData: {
      merchantIdentifier: 'merchant.example.naveta',
      countryCode: 'RO',
      currencyCode: 'RON',
      supportedNetworks: ['PKPaymentNetworkVisa', 'PKPaymentNetworkMasterCard'],
    },
    expectedDetails: {},
    expectedWallet: {
      kind: 'apple_pay',
      token: APPLE_TOKEN,
      network: 'Visa',
      displayName: 'Visa 0492',
      cardType: 'credit',
      transactionId: 'AB12',
    },
  },
  android: {
    buttonLabel: 'Pay with Google Pay',
    cancellationCode: 'E_CANCELLED_BY_USER',
    nativeResponse: {
      paymentMethodData: {
        info: { cardNetwork: 'VISA', cardDetails: '1111' },
        tokenizationData: { type: 'PAYMENT_GATEWAY', token: GOOGLE_TOKEN },
      },
    },
    expectedMethodData: {
      merchantInfo: { merchantName: 'Naveta' },
      transactionInfo: { countryCode: 'RO', currencyCode: 'RON', totalPrice: '1000.00' },
      allowedPaymentMethods: [
        {
          parameters: { allowedCardNetworks: ['VISA', 'MASTERCARD'] },
          tokenizationSpecification: {
            parameters: { gateway: 'example', gatewayMerchantId: 'naveta_test' },
          },
        },
      ],
    },
    expectedDetails: { environment: 'TEST' },
    expectedWallet: { kind: 'google_pay', token: GOOGLE_TOKEN, network: 'VISA', last4: '1111' },
  },
});

function requestPayment() {
  return deviceWallet.requestPayment(1000_00, PAYMENT_SETTINGS);
}

beforeEach(() => {
  nativePayments.show.mockReset().mockResolvedValue(JSON.stringify(platform.nativeResponse));
  nativePayments.complete.mockReset().mockResolvedValue(null);
});

describe('the device wallet', () => {
  it("shows the sheet with the backend's merchant values", async () => {
    await requestPayment();
    const [[methodData]] = nativePayments.show.mock.calls;
    expect(JSON.parse(methodData)).toMatchObject(platform.expectedMethodData);
  });

  it('writes the total with a decimal point and no grouping', async () => {
    await requestPayment();
    const [[, details]] = nativePayments.show.mock.calls;
    expect(details).toMatchObject({
      ...platform.expectedDetails,
      total: { label: 'Naveta', amount: { currency: 'RON', value: '1000.00' } },
    });
  });

  it("yields the wallet's token as a string", async () => {
    expect((await requestPayment()).wallet).toEqual(platform.expectedWallet);
  });

  it.each([
    [false, 'success'],
    [true, 'fail'],
  ])('closes the sheet for hasFailed=%s with "%s"', async (hasFailed, expectedStatus) => {
    await (await requestPayment()).closeSheet({ hasFailed });
    expect(nativePayments.complete).toHaveBeenCalledWith(expectedStatus);
  });

  it('yields null when the user cancels', async () => {
    nativePayments.show.mockRejectedValue({ code: platform.cancellationCode });
    expect(await requestPayment()).toBeNull();
  });

  it('rejects on any other failure', async () => {
    nativePayments.show.mockRejectedValue({ code: 'E_FAILED_PROCESSING' });
    await expect(requestPayment()).rejects.toEqual({ code: 'E_FAILED_PROCESSING' });
  });

  it("opens a bank's page in the system browser", async () => {
    await deviceWallet.openBankPage('https://bank.example', 'naveta://payment-return');
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://bank.example',
      'naveta://payment-return',
    );
  });

  it('pays from the Deposit screen through its own button', async () => {
    const backend = createFakeBackend();
    backend.overrideRoute('GET /settings', () => ({ payments: PAYMENT_SETTINGS }));
    await renderApp({ backend, user: backend.createUser(), deviceWallet, route: 'Deposit' });
    await pressButton(platform.buttonLabel);
    expect(await screen.findByText('Deposit complete')).toBeOnTheScreen();
  });
});

describe("the payments library's Android module, as installed", () => {
  it('does not log the payment token', () => {
    const sourcePath = `${__dirname}/../../../node_modules/@rnw-community/react-native-payments/android/src/main/java/com/payments/PaymentsModule.java`;
    expect(readFileSync(sourcePath, 'utf8')).not.toMatch(/Log\.\w\(.*\+ payment(Info|Data)\b/);
  });
});
