import { useLocales } from 'expo-localization';
import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDeviceValue } from '../hooks/useStoredValue';
import { createI18n, selectLanguage } from '../localization/i18n';
import { createPaperTheme } from '../styles/libraryThemes';
import { darkTheme, lightTheme } from '../styles/theme';
import { ThemeContext } from '../styles/ThemeContext';
import { useApiClient } from './ServicesContext';

const LANGUAGE_RECORD = { name: 'language', version: 1, defaultValue: 'system' };
const THEME_RECORD = { name: 'theme', version: 1, defaultValue: 'system' };

const PreferencesContext = createContext(null);

/** Provides the language and the theme. Each follows the device while its preference is 'system'. */
export function PreferencesProvider({ children }) {
  const apiClient = useApiClient();
  const deviceLocales = useLocales();
  const deviceColorScheme = useColorScheme();
  const [languagePreference, setLanguagePreference] = useDeviceValue(LANGUAGE_RECORD);
  const [themePreference, setThemePreference] = useDeviceValue(THEME_RECORD);

  const language =
    languagePreference === 'system' ? selectLanguage(deviceLocales) : languagePreference;
  const i18n = useMemo(() => createI18n(language), [language]);
  useLayoutEffect(() => apiClient.setLanguage(language), [apiClient, language]);

  const colorScheme = themePreference === 'system' ? deviceColorScheme : themePreference;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  const preferences = useMemo(
    () => ({
      language,
      languagePreference,
      setLanguagePreference,
      themePreference,
      setThemePreference,
    }),
    [language, languagePreference, setLanguagePreference, themePreference, setThemePreference],
  );

  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={theme}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </ThemeContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
