import { DOOR_TEXT_FIELDS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { usePickupHoursFormatter } from '../../hooks/door/usePickupHoursFormatter';
import { useDeleteAddress } from '../../hooks/door/useSavedAddresses';
import { formatPhone } from '../../utils/formatPhone';
import { ConfirmDialog } from '../common';
import { IconLine } from '../door/IconLine';
import { Button, Card, Column, LeadingTile, Row, Text } from '../ui';

function AddressDetails({ address: { doorDetails, pickupHours, stairsWithoutLift } }) {
  const { t } = useTranslation();
  const formatPickupHours = usePickupHoursFormatter();
  const doorText = DOOR_TEXT_FIELDS.filter((name) => doorDetails?.[name])
    .map((name) => `${t(`door:details.fields.${name}`)} ${doorDetails[name]}`)
    .join(', ');
  const lines = [
    { icon: 'door', text: doorText },
    { icon: 'phone-outline', text: doorDetails?.phone && formatPhone(doorDetails.phone) },
    { icon: 'clock-outline', text: pickupHours && formatPickupHours(pickupHours) },
    { icon: 'stairs', text: stairsWithoutLift && t('door:hints.stairsWithoutLift') },
  ].filter(({ text }) => text);
  if (lines.length === 0) return null;

  return (
    <Column gap="sm">
      {lines.map(({ icon, text }) => (
        <IconLine key={icon} icon={icon}>
          {text}
        </IconLine>
      ))}
    </Column>
  );
}

export function SavedAddressCard({ address }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const deletion = useDeleteAddress();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, label, addressText } = address;

  return (
    <Card role="group" aria-label={label ?? addressText}>
      <Row>
        <LeadingTile icon="home-outline" />
        <Column flex gap="none">
          <Text variant={label ? 'heading' : 'bodyStrong'}>{label ?? addressText}</Text>
          {Boolean(label) && <Text>{addressText}</Text>}
        </Column>
      </Row>
      <AddressDetails address={address} />
      <Column gap="xs">
        {user.activeRole === 'recycler' && (
          <Button
            compact
            variant="secondary"
            icon="bottle-soda-classic-outline"
            label={t('door:addresses.postHere')}
            onPress={() => navigation.navigate('NewOrder', { savedAddressId: id })}
          />
        )}
        <Row wrap gap="none" justify="space-evenly">
          <Button
            compact
            variant="text"
            icon="pencil-outline"
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('EditAddress', { addressId: id })}
          />
          <Button
            compact
            variant="dangerText"
            icon="trash-can-outline"
            label={t('common:actions.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Column>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="trash-can-outline"
        title={t('door:addresses.deleteTitle')}
        message={t('door:addresses.deleteMessage', { name: label ?? addressText })}
        confirmLabel={t('door:addresses.deleteConfirm')}
        mutation={deletion}
        onConfirm={() => deletion.mutate({ id })}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
