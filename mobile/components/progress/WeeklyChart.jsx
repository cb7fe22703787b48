import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Card, Divider, IconButton, Row, Text } from '../ui';
import { WeekBar } from './WeekBar';
import { WeekDetails } from './WeekDetails';

/** The most bars that are each 44 points wide on a 320-point screen. */
const WEEKS_PER_PAGE = 6;

/** A bar for each of `weeks`, oldest first, over the days of the selected week. */
export function WeeklyChart({ weeks }) {
  const { t } = useTranslation();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const startIndex = selectedIndex - (selectedIndex % WEEKS_PER_PAGE);
  const endIndex = startIndex + WEEKS_PER_PAGE;
  const maxBottles = Math.max(1, ...weeks.map((week) => week.bottles));

  return (
    <Card>
      <Row gap="none" style={styles.titleRow}>
        <Text flex role="heading" variant="bodyStrong">
          {t('progress:chart.title')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('progress:chart.earlier')}
          disabled={startIndex === 0}
          onPress={() => setSelectedIndex(startIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('progress:chart.later')}
          disabled={endIndex > currentIndex}
          onPress={() => setSelectedIndex(Math.min(endIndex + WEEKS_PER_PAGE - 1, currentIndex))}
        />
      </Row>
      <Row
        gap="none"
        align="flex-start"
        role="radiogroup"
        aria-label={t('progress:chart.title')}
        style={styles.bars}
      >
        {weeks.slice(startIndex, endIndex).map((week, offset) => (
          <WeekBar
            key={week.startDay}
            week={week}
            fraction={week.bottles / maxBottles}
            isSelected={startIndex + offset === selectedIndex}
            onPress={() => setSelectedIndex(startIndex + offset)}
          />
        ))}
      </Row>
      <Divider />
      <WeekDetails week={weeks[selectedIndex]} isCurrent={selectedIndex === currentIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  bars: { marginHorizontal: -spacing.sm },
});
