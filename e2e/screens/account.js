import { createClaimedOrder, setOffline } from '../support/index.js';

const IBAN = 'RO49AAAA1B31007593840000';

async function openCodeScreen({ openApp, t }) {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: t('account:welcome.email') }).fill('ana.pop@example.com');
  await page.getByRole('button', { name: t('account:welcome.continueWithEmail') }).click();
  await page.getByRole('textbox', { name: t('account:code.label') }).waitFor();
  return page;
}

/** A state that is a screen at `path`, ready once the text of `textKey` shows. */
function showScreen(path, textKey, userAttributes) {
  return async ({ server, openApp, t }) => {
    const user = await server.createUser({ email: 'ana.pop@example.com', ...userAttributes });
    const page = await openApp(user, { path });
    await page.getByText(t(textKey)).last().waitFor();
    return page;
  };
}

/** A state that is the dialog opened by the button of `buttonKey`, on the screen at `path`. */
function showDialog(path, buttonKey) {
  return async (fixtures) => {
    const page = await showScreen(path, buttonKey)(fixtures);
    await page.getByRole('button', { name: fixtures.t(buttonKey) }).click();
    await page.getByRole('dialog').waitFor();
    return page;
  };
}

export const screens = {
  async welcome({ openApp }) {
    const page = await openApp(null);
    await page.getByRole('button', { name: 'Apple' }).waitFor();
    return page;
  },

  async 'welcome-offline'(fixtures) {
    const page = await screens.welcome(fixtures);
    await setOffline(page, true);
    await page.getByTestId('offline-banner').waitFor();
    return page;
  },

  async code(fixtures) {
    const page = await openCodeScreen(fixtures);
    await page.getByRole('textbox', { name: fixtures.t('account:code.label') }).fill('048');
    return page;
  },

  'display-name': showScreen('/', 'account:displayName.question', {
    displayName: '',
    activeRole: null,
  }),
  'role-picker': showScreen('/role', 'account:roles.hint'),
  profile: showScreen('/profile', 'account:profile.signOut', { iban: IBAN }),
  'language-sheet': showDialog('/profile', 'account:language.title'),
  'edit-name': showScreen('/profile/name', 'account:displayName.hint'),
  'bank-account': showScreen('/profile/bank', 'account:bank.remove', { iban: IBAN }),
  privacy: showScreen('/profile/privacy', 'account:privacy.export'),
  'sign-out-everywhere': showDialog('/profile/privacy', 'account:privacy.signOutEverywhere'),
  'deletion-remainder': showScreen('/profile/delete', 'account:deletion.forfeitHint', {
    balanceBani: 8_00,
  }),

  async 'deletion-blocked'({ server, openApp, t }) {
    const { collector } = await createClaimedOrder(server);
    const page = await openApp(collector, { path: '/profile/delete' });
    await page.getByText(t('account:deletion.blockersTitle')).waitFor();
    return page;
  },

  async 'role-switch-blocked'({ server, openApp, t }) {
    const { collector } = await createClaimedOrder(server);
    const page = await openApp(collector, { path: '/profile' });
    await page.getByRole('button', { name: t('account:roles.recycler.switch') }).click();
    await page.getByRole('dialog').waitFor();
    return page;
  },
};
