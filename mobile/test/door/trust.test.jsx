import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { advanceTime, createFakeBackend, pressButton, renderApp } from '../support';
import { chooseRadio, createClaim, createCollector, enterText } from './support';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const openOrder = ({ backend, params }, user) =>
  renderApp({ backend, user, route: 'Order', params });

describe('the counterparty and the door', () => {
  it("shows the collector's pickups and average", async () => {
    const collectorFields = { completedPickupCount: 12, ratingCount: 3, ratingSum: 14 };
    const claim = createClaim({ collectorFields });
    await openOrder(claim, claim.recycler);
    expect(await screen.findByText('4.7 out of 5')).toBeOnTheScreen();
    expect(screen.getByText('12 pickups')).toBeOnTheScreen();
  });

  it('dials the number that the recycler gave', async () => {
    const claim = createClaim({ doorDetails: { phone: '+40712345678' } });
    await openOrder(claim, claim.collector);
    await pressButton(/^Call 0712/);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+40712345678');
  });

  it('offers no Call without a number', async () => {
    const claim = createClaim({ doorDetails: { intercom: '023C' } });
    await openOrder(claim, claim.collector);
    await screen.findByText('023C');
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });
});

describe('rating', () => {
  it('replaces the question with the rating that was sent', async () => {
    const claim = createClaim();
    claim.backend.transitionOrder(claim.order, 'pickup', { count: 40 });
    claim.backend.transitionOrder(claim.order, 'confirm', { count: 40 });
    await openOrder(claim, claim.recycler);
    await chooseRadio('4 stars');
    await pressButton('Send rating');
    await screen.findByText('Your rating');
    expect(screen.getByRole('img', { name: '4 stars' })).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  async function openReportForm() {
    const claim = createClaim();
    await openOrder(claim, claim.recycler);
    await pressButton('Report collector');
    return claim;
  }

  it('sends the kind and the details', async () => {
    const { backend, collector } = await openReportForm();
    await chooseRadio('Never came');
    await enterText('Details', 'I waited all day');
    await pressButton('Send report');
    await screen.findByText('Report sent');
    expect(backend.store.reports).toEqual([
      { reportedId: collector.id, kind: 'no_show', details: 'I waited all day' },
    ]);
  });

  it('asks for a kind', async () => {
    await openReportForm();
    await screen.findByText('Choose what happened.');
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('asks for details when the kind is "Something else"', async () => {
    await openReportForm();
    await chooseRadio('Something else');
    await pressButton('Send report');
    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('asks before discarding typed details', async () => {
    await openReportForm();
    await enterText('Details', 'I waited all day');
    await pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('leads on to blocking the same person', async () => {
    const { backend, collector } = await openReportForm();
    await chooseRadio('Rude or abusive');
    await pressButton('Send report');
    await pressButton('Block this person too');
    await pressButton('Block');
    await screen.findByText('Blocked');
    expect(backend.store.blocks).toMatchObject([{ blockedId: collector.id }]);
  });

  it('offers Report but not Block on a preview', async () => {
    const backend = createFakeBackend();
    const order = backend.createOrder(backend.createUser());
    await openOrder({ backend, params: { orderId: order.id } }, createCollector(backend));
    await screen.findByRole('button', { name: 'Report this order' });
    expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
  });
});

describe('blocking', () => {
  it('blocks the collector who released, though another claims while the sheet is open', async () => {
    jest.useFakeTimers();
    const claim = createClaim();
    const { backend, order } = claim;
    backend.transitionOrder(order, 'release');
    await openOrder(claim, claim.recycler);
    await pressButton('Block collector');
    backend.transitionOrder(order, 'claim', { collector: createCollector(backend) });
    await advanceTime(10_000);
    await screen.findByText('Which collector?');
    await pressButton('Block');
    await screen.findByText('Blocked');
    expect(backend.store.blocks.map(({ blockedId }) => blockedId)).toEqual([claim.collector.id]);
  });

  it('removes an unblocked user from the list', async () => {
    const { backend, recycler, order } = createClaim();
    await backend.sendRequest(recycler, 'POST', `/orders/${order.id}/block`);
    await renderApp({ backend, user: recycler, route: 'BlockedUsers' });
    await pressButton('Unblock Mihai');
    await pressButton('Yes, unblock');
    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });
});
