import { RuleError } from '@naveta/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support';
import { createClaim, enterText } from './support';

const SEND_ROUTE = 'POST /orders/:id/messages';

/** Opens the conversation as the collector, after the recycler sent `received`. */
async function openConversation({ received, ...options } = {}) {
  const claim = createClaim();
  const { backend, recycler, collector, order, params } = claim;
  const sendAsRecycler = (body) =>
    backend.sendRequest(recycler, 'POST', `/orders/${order.id}/messages`, body);
  if (received) await sendAsRecycler(received);
  const app = await renderApp({ backend, user: collector, route: 'Messages', params, ...options });
  return { ...claim, app, sendAsRecycler };
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('moves sent text from the field into the thread', async () => {
  await openConversation();
  await enterText('Message', 'Which gate?');
  await pressButton('Send');
  expect(await screen.findByText('Which gate?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

it('sends a phrase with one tap', async () => {
  await openConversation();
  await pressButton('10 minutes away');
  expect(await screen.findByLabelText(/^You, .*sent: 10 minutes away$/)).toBeOnTheScreen();
});

it("shows a phrase in the reader's language", async () => {
  await openConversation({ received: { phrase: 'coming_down' }, language: 'ro' });
  expect(await screen.findByText('Cobor imediat')).toBeOnTheScreen();
});

it('keeps the text when sending fails', async () => {
  const { backend } = await openConversation();
  backend.overrideRoute(SEND_ROUTE, () => {
    throw new RuleError('internal_error');
  });
  await enterText('Message', 'Which gate?');
  await pressButton('Send');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Which gate?');
});

it('sends once when the reply is lost and the user tries again', async () => {
  jest.useFakeTimers();
  const { backend, order } = await openConversation();
  backend.dropNextReply(SEND_ROUTE);
  await enterText('Message', 'Which gate?');
  await pressButton('Send');
  await advanceTime(5000);
  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  expect(order.messagesByClaimNumber[1]).toHaveLength(1);
});

it('names the limit and disables Send past 300 characters', async () => {
  await openConversation();
  await enterText('Message', 'x'.repeat(301));
  expect(screen.getByRole('alert')).toHaveTextContent(/300/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks before leaving with unsent text', async () => {
  await openConversation();
  await enterText('Message', 'Which gate?');
  await pressButton('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

it('shows a new message on the next poll', async () => {
  jest.useFakeTimers();
  const { sendAsRecycler } = await openConversation();
  await screen.findByText('No messages yet');
  await sendAsRecycler({ text: 'The green gate' });
  await advanceTime(10_000);
  expect(await screen.findByText('The green gate')).toBeOnTheScreen();
});

it('marks the messages that it shows as read', async () => {
  const { collector, order } = await openConversation({ received: { text: 'The green gate' } });
  await waitFor(() => expect(order.unreadMessageCountsByUserId[collector.id]).toBe(0));
});

it('shows the stored thread after a cold start offline', async () => {
  const { app, params } = await openConversation({ received: { text: 'The green gate' } });
  await waitFor(async () => expect(await readStorage()).toContain('The green gate'));
  await app.setOffline(true);
  const restartedApp = await app.restart();
  await restartedApp.navigate('Messages', params);
  expect(await screen.findByText('The green gate')).toBeOnTheScreen();
});

it('opens offline a message that arrived while the Run tab had signal', async () => {
  const { app } = await openConversation({ received: { text: 'The green gate' }, route: 'Run' });
  await waitFor(async () => expect(await readStorage()).toContain('The green gate'));
  await app.setOffline(true);
  await pressButton('1 new message');
  expect(await screen.findByText('The green gate')).toBeOnTheScreen();
});

it('drops the stored thread when the claim expires', async () => {
  jest.useFakeTimers();
  const { backend, order } = await openConversation({ received: { text: 'The green gate' } });
  await waitFor(async () => expect(await readStorage()).toContain('The green gate'));
  backend.transitionOrder(order, 'expire');
  await advanceTime(10_000);
  await screen.findByText('This conversation has ended');
  await waitFor(async () => expect(await readStorage()).not.toContain('The green gate'));
});

it('offers no field once the other party has blocked the user', async () => {
  const { backend, recycler, collector, order, params } = createClaim();
  await backend.sendRequest(recycler, 'POST', `/orders/${order.id}/block`);
  await renderApp({ backend, user: collector, route: 'Messages', params });
  await screen.findByText('Messages can no longer be sent for this order.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
