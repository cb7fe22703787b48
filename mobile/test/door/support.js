import { screen, userEvent } from '@testing-library/react-native';
import { createFakeBackend } from '../support';

/** Returns a fake backend in which Mihai has claimed Ana Pop's order. */
export function createClaim({ collectorFields, ...orderFields } = {}) {
  const backend = createFakeBackend();
  const recycler = backend.createUser();
  const collector = createCollector(backend, collectorFields);
  const order = backend.createOrder(recycler, orderFields);
  backend.transitionOrder(order, 'claim', { collector });
  return { backend, recycler, collector, order, params: { orderId: order.id } };
}

export function createCollector(backend, fields) {
  const defaults = { activeRole: 'collector', displayName: 'Mihai', balanceBani: 100_00 };
  return backend.createUser({ ...defaults, ...fields });
}

export async function chooseRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
