import { RuleError } from '@naveta/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend, renderApp } from '../support';

/** Presses the dialog's button where the screen behind it has one of the same name. */
export async function pressLastButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

export function listRequests(backend, routeKey) {
  return backend.requests.filter(({ method, path }) => `${method} ${path}` === routeKey);
}

/** Makes `routeKey` answer with the error `code`. Returns a function that restores the route. */
export function failRoute(backend, routeKey, code, details) {
  return backend.overrideRoute(routeKey, () => {
    throw new RuleError(code, { details });
  });
}

/** Opens `route` as a new user, and returns `{ app, backend, user }`. */
export async function renderAsUser(route, userFields, options) {
  const backend = createFakeBackend();
  const user = backend.createUser(userFields);
  return { backend, user, app: await renderApp({ backend, user, route, ...options }) };
}
