import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Column, Row, Text, ValueRow } from '../ui';

/** Seven days share one row on a 320-point screen. */
const MAX_LABEL_SCALE = 1.3;

function DayCell({ date, bottles }) {
  const { formatBottles, formatNumber, formatPattern } = useFormatters();
  const styles = useStyles();

  const hasBottles = bottles > 0;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatPattern(date, 'EEEE')}: ${formatBottles(bottles)}`}
      gap="xs"
      flex
    >
      <Text
        variant="small"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {formatPattern(date, 'EEE')}
      </Text>
      <View style={[styles.count, hasBottles && styles.activeCount]}>
        <Text
          variant="smallStrong"
          color="textSecondary"
          tone={hasBottles ? 'success' : undefined}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {hasBottles ? formatNumber(bottles) : '–'}
        </Text>
      </View>
    </Column>
  );
}

/** The total of `week` and the count of each of its days. */
export function WeekDetails({ week, isCurrent }) {
  const { t } = useTranslation();
  const { formatBottles, formatPattern } = useFormatters();
  const dates = week.dailyBottles.map((_, index) => addDays(parseISO(week.startDay), index));
  const dateRange = [dates[0], dates.at(-1)]
    .map((date) => formatPattern(date, 'd MMM'))
    .join(' – ');
  return (
    <Column>
      <ValueRow
        strong
        color="primary"
        label={isCurrent ? t('progress:chart.thisWeek') : dateRange}
        value={formatBottles(week.bottles)}
      />
      <Row wrap gap="xs">
        {dates.map((date, index) => (
          <DayCell key={index} date={date} bottles={week.dailyBottles[index]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  count: {
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
  activeCount: { backgroundColor: tones.success.background },
}));
