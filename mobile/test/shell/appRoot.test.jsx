import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { usePreferences } from '../../context/PreferencesContext';
import { useShowToast } from '../../context/ToastContext';
import { useAppTheme } from '../../styles';
import { advanceTime } from '../support';
import { renderAppHook, renderSignedIn } from './renderSignedIn';

test("the language follows the device's", async () => {
  await renderSignedIn({}, { language: 'ro' });
  expect(screen.getByRole('tab', { name: 'Portofel' })).toBeOnTheScreen();
});

test("a chosen language replaces the device's at once", async () => {
  const { result } = await renderAppHook(usePreferences);
  await act(() => result.current.setLanguagePreference('ro'));
  expect(screen.getByRole('tab', { name: 'Portofel' })).toBeOnTheScreen();
});

test('a chosen theme survives a restart', async () => {
  const { result, restart } = await renderAppHook(() => ({
    ...usePreferences(),
    ...useAppTheme(),
  }));
  await act(() => result.current.setThemePreference('dark'));
  await restart();
  expect(result.current.isDark).toBe(true);
});

test('a new toast replaces the visible one', async () => {
  const { result } = await renderAppHook(useShowToast);
  act(() => result.current({ message: 'First' }));
  act(() => result.current({ message: 'Second' }));
  expect(screen.getByTestId('toast')).toHaveAccessibleName('Second');
});

test('a toast leaves by itself', async () => {
  jest.useFakeTimers();
  const { result } = await renderAppHook(useShowToast);
  act(() => result.current({ message: 'Saved' }));
  await advanceTime(5000);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a render error shows a message, and Try again restores the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { result } = await renderAppHook(() => {
    const [shouldThrow, setShouldThrow] = useState(false);
    if (shouldThrow) throw new Error('Render failure');
    return setShouldThrow;
  });

  act(() => result.current(true));
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a button puts no limit on its lines or height at 200% text', () => {
  render(<Button label="Confirmă predarea" />);
  const { numberOfLines, maxFontSizeMultiplier } = screen.getByText('Confirmă predarea').props;
  const { height, maxHeight } = StyleSheet.flatten(screen.getByRole('button').props.style);
  expect({ numberOfLines, height, maxHeight, maxFontSizeMultiplier }).toEqual({
    maxFontSizeMultiplier: 2,
  });
});
