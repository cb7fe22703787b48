import { DECLARED_COUNT_RANGE, RECYCLER_RATE_BANI } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { Card, LeadingTile, Row, Text } from '../ui';
import { NewOrderButton } from './NewOrderButton';

const STEPS = [
  { name: 'post', icon: 'bottle-soda-classic-outline', tone: 'warning' },
  { name: 'handOver', icon: 'bike', tone: 'info' },
  { name: 'earn', icon: 'wallet-outline', tone: 'success' },
];
const STEP_VALUES = { minCount: DECLARED_COUNT_RANGE.min, rateBani: RECYCLER_RATE_BANI };

/** The empty state of the recycler's Home. */
export function FirstOrderGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text role="heading" variant="heading" align="center">
          {t('orders:home.empty')}
        </Text>
        <NewOrderButton />
      </Card>
      <Card title={t('orders:home.guide.title')}>
        {STEPS.map(({ name, icon, tone }) => (
          <Row key={name}>
            <LeadingTile icon={icon} tone={tone} />
            <Text flex color="textSecondary">
              {t(`orders:home.guide.steps.${name}`, STEP_VALUES)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
