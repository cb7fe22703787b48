import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the button `name` in `container` is enabled, and presses it. */
export async function pressButton(name, container = screen) {
  const button = await container.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export function waitForRoute(app, routeName) {
  return waitFor(() => expect(app.getCurrentRoute()?.name).toBe(routeName));
}
