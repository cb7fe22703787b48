import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createStyleHook, useAppTheme } from '../../styles';
import { OnlineButton } from '../common';
import { Button, Card, Column, Text } from '../ui';

const STREETS_PATH = 'M-40 58H400M-40 112H400M60 0V150M140 0V150M220 0V150M300 0V150';
const ROUTE_PATH =
  'M60 112H128Q140 112 140 100V70Q140 58 152 58H208Q220 58 220 70V100Q220 112 232 112H290';
const PIN_PATH = 'M0 0C-5-9-15-15-15-26a15 15 0 0 1 30 0C15-15 5-9 0 0Z';
const BOTTLE_PATH = 'M-1.5-36h3v4l3 4v10h-9v-10l3-4Z';
const PIN_POSITIONS = ['104 112', '180 58', '290 112'];

/** A drawing of three stops on a street plan. */
function RouteDrawing() {
  const styles = useStyles();
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
        <Rect x={232} y={-10} width={56} height={56} rx={8} fill={colors.lime} opacity={0.35} />
        <Rect x={152} y={124} width={56} height={40} rx={8} fill={colors.lime} opacity={0.35} />
        <Path d={STREETS_PATH} stroke={colors.card} strokeWidth={12} />
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors.brand}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={60} cy={112} r={15} fill={tones.info.background} />
        <Circle cx={60} cy={112} r={7} fill={tones.info.foreground} />
        {PIN_POSITIONS.map((position) => (
          <G key={position} transform={`translate(${position})`}>
            <Path d={PIN_PATH} fill={colors.primary} />
            <Path d={BOTTLE_PATH} fill={colors.onPrimary} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** The Run tab's empty state. */
export function RunInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <RouteDrawing />
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {t('door:run.emptyTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('door:run.emptyMessage')}
        </Text>
      </Column>
      <Column gap="xs">
        <OnlineButton
          icon="map-marker-path"
          label={t('door:run.suggest')}
          onPress={() => navigation.navigate('SuggestedRun')}
        />
        <Button
          variant="text"
          label={t('door:run.openMap')}
          onPress={() => navigation.navigate('Map')}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones, radii }) => ({
  drawing: {
    height: 136,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: tones.success.background,
  },
}));
