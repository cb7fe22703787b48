import { calculateProfit, calculateReward } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { Logo, OfflineBanner } from '../common';
import { Column, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { WelcomeArtwork } from './WelcomeArtwork';

/** On a shorter window the artwork would push the form off the first screen. */
const MIN_HEIGHT_FOR_ARTWORK = 700;

function LanguageSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, setLanguagePreference } = usePreferences();
  const otherLanguage = language === 'ro' ? 'en' : 'ro';
  const languageCode = otherLanguage.toUpperCase();
  const languageName = t(`account:language.options.${otherLanguage}`);
  return (
    <Touchable
      aria-label={`${languageCode}, ${languageName}`}
      onPress={() => setLanguagePreference(otherLanguage)}
      style={styles.languageSwitch}
    >
      <Icon name="web" size={18} color="onHeader" />
      <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
        {languageCode}
      </Text>
    </Touchable>
  );
}

export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_ARTWORK;
  return (
    <Column gap="none" style={styles.hero}>
      <Row gap="sm" style={styles.topBar}>
        <Logo onHeader size={40} />
        <Text flex variant="title" color="onHeader" maxFontSizeMultiplier={1}>
          Naveta
        </Text>
        <LanguageSwitch />
        <IconButton
          variant="onHeader"
          icon="help"
          label={t('account:profile.help')}
          onPress={() => navigation.navigate('Help')}
        />
      </Row>
      <Column gap="sm" style={styles.pitch}>
        <OfflineBanner />
        <Text
          role="heading"
          variant={isTall ? 'display' : 'title'}
          color="onHeader"
          maxFontSizeMultiplier={1.4}
        >
          {t('account:welcome.headline')}
        </Text>
        <Text
          variant={isTall ? 'body' : 'caption'}
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.6}
        >
          {t('account:welcome.pitch', {
            rewardBani: calculateReward(1),
            profitBani: calculateProfit(1),
          })}
        </Text>
      </Column>
      {isTall && <WelcomeArtwork />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  hero: { flexGrow: 1 },
  topBar: { paddingTop: spacing.md, paddingLeft: 20, paddingRight: spacing.lg },
  pitch: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  languageSwitch: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
