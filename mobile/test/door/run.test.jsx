import { screen, waitFor, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { advanceTime, createFakeBackend, pressButton, renderApp } from '../support';
import { createCollector } from './support';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: async () => ({ coords: { latitude: 44.43, longitude: 26.1 } }),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

/** Three open orders due north of the collector. The nearer an order, the fewer its bottles. */
function createTown(collectorFields) {
  const backend = createFakeBackend();
  const collector = createCollector(backend, collectorFields);
  const orders = [
    { declaredCount: 60, lat: 44.438 },
    { declaredCount: 20, lat: 44.432 },
    { declaredCount: 40, lat: 44.435 },
  ].map((fields) => backend.createOrder(backend.createUser(), { lng: 26.1, ...fields }));
  return {
    backend,
    collector,
    orders,
    claimAll: () =>
      orders.forEach((order) => backend.transitionOrder(order, 'claim', { collector })),
    openRun: () => renderApp({ backend, user: collector, url: 'naveta://run' }),
  };
}

const findStop = (number) => screen.findByLabelText(`Stop ${number}`);

describe('the Run tab', () => {
  it('lists the claims in the shortest order from the device', async () => {
    const town = createTown();
    town.claimAll();
    await town.openRun();
    await screen.findByText('220 m from you');
    expect(await findStop(1)).toHaveTextContent(/20 bottles/);
    expect(await findStop(2)).toHaveTextContent(/40 bottles/);
    expect(await findStop(3)).toHaveTextContent(/60 bottles/);
  });

  it('totals the distance, the bottles and the profit', async () => {
    const town = createTown();
    town.claimAll();
    await town.openRun();
    expect(await screen.findByText('890 m')).toBeOnTheScreen();
    expect(screen.getByText('120 bottles')).toBeOnTheScreen();
    expect(screen.getByText('30.00 RON')).toBeOnTheScreen();
  });

  it('marks a supermarket as unconfirmed', async () => {
    const town = createTown();
    town.claimAll();
    town.backend.overrideRoute('GET /runs/return-point', () => ({
      returnPoint: { name: 'Alimentara', kind: 'supermarket', lat: 44.44, lng: 26.1 },
    }));
    await town.openRun();
    expect(await screen.findByLabelText('Return the bottles')).toHaveTextContent(/Unconfirmed/);
  });

  it('never asks for the location permission', async () => {
    Location.requestForegroundPermissionsAsync.mockClear();
    await createTown().openRun();
    await screen.findByText('Plan your next run');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('keeps Navigate enabled offline', async () => {
    const town = createTown();
    town.claimAll();
    const app = await town.openRun();
    await screen.findByText('220 m from you');
    await app.setOffline(true);
    expect(within(await findStop(1)).getByRole('button', { name: 'Navigate' })).toBeEnabled();
  });
});

describe('a suggested run', () => {
  async function openSuggestion(collectorFields) {
    const town = createTown(collectorFields);
    const app = await town.openRun();
    await pressButton('Suggest a run');
    return { ...town, app };
  }

  const listCollectorIds = (orders) => orders.map((order) => order.collectorId);

  it('claims every stop and returns to the Run tab', async () => {
    const { app, collector, orders } = await openSuggestion();
    await pressButton('Claim 3 orders');
    await waitFor(() => expect(app.getCurrentRoute().name).toBe('Run'));
    expect(listCollectorIds(orders)).toEqual([collector.id, collector.id, collector.id]);
  });

  it('names the order that was lost, and claims the others', async () => {
    const { backend, collector, orders } = await openSuggestion();
    await findStop(3);
    const otherCollector = createCollector(backend);
    backend.transitionOrder(orders[1], 'claim', { collector: otherCollector });
    await pressButton('Claim 3 orders');
    await screen.findByRole('button', { name: 'Go to your run' });
    expect(screen.getByRole('alert')).toHaveTextContent(/Order already taken.*20 bottles/);
    expect(listCollectorIds(orders)).toEqual([collector.id, otherCollector.id, collector.id]);
  });

  it('finishes the run after a reply was lost halfway', async () => {
    jest.useFakeTimers();
    const { backend, collector } = await openSuggestion();
    backend.dropNextReply('POST /orders/:id/claim');
    await pressButton('Claim 3 orders');
    await advanceTime(10_000);
    await pressButton('Claim 2 orders');
    await screen.findByText('The run is yours.');
    expect(collector.reservedBani).toBe(30_00);
  });

  it('suggests again without a skipped stop', async () => {
    await openSuggestion();
    await pressButton('Not this one', within(await findStop(1)));
    await screen.findByRole('button', { name: 'Claim 2 orders' });
    expect(screen.queryByText('20 bottles')).toBeNull();
  });

  it('leads to Deposit when the balance covers no order', async () => {
    const { app } = await openSuggestion({ balanceBani: 1_00 });
    await pressButton('Deposit');
    expect(app.getCurrentRoute().name).toBe('Deposit');
  });
});
