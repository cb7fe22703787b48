import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../support';

test('Help opens on the bottles that count, with no session', async () => {
  await renderApp({ route: 'Help' });
  expect(screen.getByText('Which bottles count')).toBeOnTheScreen();
});

test('an unknown topic in a link falls back to the first', async () => {
  await renderApp({ url: 'naveta://help?topic=constructor' });
  expect(screen.getByRole('radio', { name: 'Bottles' })).toBeChecked();
});

test("an answer quotes the rules' own figures", async () => {
  await renderApp({ route: 'Help', params: { topic: 'money' } });
  await userEvent.press(screen.getByRole('button', { name: /^How do I withdraw/ }));
  expect(
    screen.getByText(/minimum is 10\.00 RON, and each withdrawal costs 2\.00 RON/),
  ).toBeOnTheScreen();
});

test.each(['bottles', 'money', 'problems'])(
  'no answer on %s has an unfilled variable',
  async (topic) => {
    await renderApp({ route: 'Help', params: { topic } });
    for (const question of screen.getAllByRole('button', { expanded: false }))
      await userEvent.press(question);
    expect(screen.queryByText(/\{\{|NaN/)).toBeNull();
  },
);

test("the contact is the backend's support address", async () => {
  const { apiClient } = await renderApp({ route: 'Help' });
  const { supportEmail } = await apiClient.get('/settings');
  await userEvent.press(await screen.findByRole('button', { name: 'Write to us' }));
  expect(Linking.openURL).toHaveBeenCalledWith(`mailto:${supportEmail}`);
});

test('a phone with no mail app is told to copy the address', async () => {
  await renderApp({ route: 'Help' });
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await userEvent.press(await screen.findByRole('button', { name: 'Write to us' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/copy it/);
});
