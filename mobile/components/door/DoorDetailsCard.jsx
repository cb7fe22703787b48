import { DOOR_TEXT_FIELDS, ENDED_STATUSES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallPhone } from '../../hooks/door/useCallPhone';
import { usePickupHoursFormatter } from '../../hooks/door/usePickupHoursFormatter';
import { createStyleHook } from '../../styles';
import { formatPhone } from '../../utils/formatPhone';
import { Button, Card, Row, Text } from '../ui';
import { IconLine } from './IconLine';

function DoorTiles({ doorDetails }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = DOOR_TEXT_FIELDS.filter((name) => doorDetails?.[name]);
  if (names.length === 0) return null;
  return (
    <Row wrap gap="sm" align="stretch">
      {names.map((name) => (
        <View accessible key={name} style={styles.tile}>
          <Text variant="small" color="textSecondary">
            {t(`door:details.fields.${name}`)}
          </Text>
          <Text variant="heading">{doorDetails[name]}</Text>
        </View>
      ))}
    </Row>
  );
}

/** The private details that lead from the street to the door, while the order is live. */
export function DoorDetailsCard({ order }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const formatPickupHours = usePickupHoursFormatter();
  const { doorDetails, pickupHours, bagsOutside, role } = order;
  const hasDetails = Boolean(doorDetails || pickupHours || bagsOutside);
  if (!hasDetails || ENDED_STATUSES.includes(order.status)) return null;

  const phone = doorDetails?.phone;
  const lines = [
    pickupHours && { icon: 'clock-outline', text: formatPickupHours(pickupHours) },
    bagsOutside && { icon: 'shopping-outline', text: t('door:details.bagsOutside') },
    phone && role === 'recycler' && { icon: 'phone-outline', text: formatPhone(phone) },
  ].filter(Boolean);

  return (
    <Card title={t('door:details.title')}>
      <DoorTiles doorDetails={doorDetails} />
      {lines.map(({ icon, text }) => (
        <IconLine key={icon} icon={icon} variant="body" color="text">
          {text}
        </IconLine>
      ))}
      {Boolean(phone) && role === 'collector' && (
        <Button
          variant="secondary"
          icon="phone-outline"
          label={t('door:details.call', { phone: formatPhone(phone) })}
          onPress={() => callPhone(phone)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
}));
