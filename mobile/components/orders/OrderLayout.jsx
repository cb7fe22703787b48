import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common';
import { MessagesButton, SafetyActions } from '../door';
import { Button } from '../ui';
import { OrderTimeline } from './OrderTimeline';
import { StatusHeadline } from './StatusHeadline';

/** The frame of a party's order: its status above `children`, and its timeline below them. */
export function OrderLayout({ order, query, footer, hasHeadline = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('orders:title')}
      query={query}
      footer={footer}
      headerRight={<MessagesButton order={order} />}
      headerContent={hasHeadline && <StatusHeadline order={order} />}
    >
      {children}
      <OrderTimeline order={order} />
      <Button
        compact
        variant="text"
        icon="help-circle-outline"
        label={t('orders:help')}
        onPress={() => navigation.navigate('Help', { topic: 'problems' })}
      />
      <SafetyActions order={order} />
    </Screen>
  );
}
