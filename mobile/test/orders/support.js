import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { ORIGIN_RECORD } from '../../hooks/map/useCollectorOrigin';
import { createFakeBackend, renderApp } from '../support';

export const ADDRESS_TEXT = 'Strada Teiului 17, București';
export const AREA_TEXT = 'Strada Teiului, București';
export const NOTE = 'Ring twice <b>please</b> 🙂';
export const POSITION = { lat: 44.435678, lng: 26.102345 };

const ACTIONS_BY_STATUS = {
  open: [],
  cancelled: ['cancel'],
  claimed: ['claim'],
  picked_up: ['claim', 'pickup'],
  disputed: ['claim', 'pickup', 'dispute'],
  completed: ['claim', 'pickup', 'confirm'],
};

/** Adds a 40-bottle order in `status` between the scenario's two users. `count` is picked up. */
export function addOrder({ backend, recycler, collector }, status, { count = 40, ...fields } = {}) {
  const order = backend.createOrder(recycler, {
    addressText: ADDRESS_TEXT,
    areaText: AREA_TEXT,
    note: NOTE,
    ...POSITION,
    ...fields,
  });
  for (const action of ACTIONS_BY_STATUS[status]) {
    const hasCount = ['pickup', 'confirm'].includes(action);
    backend.transitionOrder(order, action, { collector, count: hasCount ? count : null });
  }
  return order;
}

/** Creates a fake backend with a recycler, a collector who has 20 RON, and one order. */
export function createScenario(status, { balanceBani = 20_00, ...orderOptions } = {}) {
  const backend = createFakeBackend();
  const parties = {
    backend,
    recycler: backend.createUser({ displayName: 'Ana Pop' }),
    collector: backend.createUser({
      displayName: 'Mihai Dinu',
      activeRole: 'collector',
      balanceBani,
    }),
  };
  return { ...parties, order: addOrder(parties, status, orderOptions) };
}

/** Renders the app as the scenario's user in `role`, on that role's first screen by default. */
export function renderAs(role, scenario, options) {
  return renderApp({ backend: scenario.backend, user: scenario[role], ...options });
}

export function renderOrder(role, scenario, options) {
  const params = { orderId: scenario.order.id };
  return renderAs(role, scenario, { route: 'Order', params, ...options });
}

export function setOrigin(app, point) {
  const origin = { ...point, cityName: 'București' };
  return act(() => app.getSession().userStore.setValue(ORIGIN_RECORD, origin));
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function listRequests({ backend }, pathSuffix) {
  return backend.requests.filter(({ path }) => path.endsWith(pathSuffix));
}

export async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function readCacheText(app) {
  const queryClient = app.getQueryClient();
  const entries = [
    ...queryClient.getQueryCache().getAll(),
    ...queryClient.getMutationCache().getAll(),
  ];
  return JSON.stringify(entries.map((entry) => entry.state.data));
}
