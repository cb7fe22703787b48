import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles';
import { Text } from '../ui';

export function DayHeading({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const ageInDays = differenceInCalendarDays(useNow(), date);
  const recentDayNames = [t('wallet:today'), t('wallet:yesterday')];
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {recentDayNames[ageInDays] ?? formatDate(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
