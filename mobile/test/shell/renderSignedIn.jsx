import { createFakeBackend, renderApp } from '../support';

/** Renders the app for a new user with `userFields`. The result also holds that `user`. */
export async function renderSignedIn(userFields, options) {
  const backend = createFakeBackend();
  const user = backend.createUser(userFields);
  return { ...(await renderApp({ backend, user, ...options })), user };
}

/** Mounts `useHook` inside the signed-in app. Its latest result is `result.current`. */
export async function renderAppHook(useHook) {
  const result = { current: null };
  function HookProbe() {
    result.current = useHook();
    return null;
  }
  return { ...(await renderSignedIn({}, { children: <HookProbe /> })), result };
}
