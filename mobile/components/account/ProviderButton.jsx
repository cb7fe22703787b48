import { IDENTITY_PROVIDER_NAMES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, useAppTheme } from '../../styles';
import { googleMarkStrokes, providerButtonColors } from '../../styles/providerBrands';
import { Icon, Text, Touchable } from '../ui';

function ProviderMark({ provider, color }) {
  if (provider === 'apple') return <Icon name="apple" size={24} style={{ color }} />;
  return (
    <Svg width={20} height={20} viewBox="0 0 48 48">
      {googleMarkStrokes.map((stroke) => (
        <Path
          key={stroke.color}
          d={stroke.path}
          fill="none"
          stroke={stroke.color}
          strokeWidth={9}
        />
      ))}
    </Svg>
  );
}

export function ProviderButton({ provider, loading, disabled, onPress }) {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const { background, border, content } = providerButtonColors[provider][isDark ? 'dark' : 'light'];
  const label = t('account:welcome.continueWith', { name: IDENTITY_PROVIDER_NAMES[provider] });
  return (
    <View style={disabled && styles.disabled}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, { backgroundColor: background, borderColor: border }]}
      >
        <View aria-hidden>
          {loading ? (
            <ActivityIndicator color={content} />
          ) : (
            <ProviderMark provider={provider} color={content} />
          )}
        </View>
        <Text variant="bodyStrong" align="center" style={[styles.label, { color: content }]}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 16,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
