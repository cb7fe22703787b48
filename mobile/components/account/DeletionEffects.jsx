import { useTranslation } from 'react-i18next';
import { Card, LeadingTile, Row, Text } from '../ui';

const ERASED_ITEM_ICONS = {
  profile: 'account-outline',
  addresses: 'map-marker-outline',
  messages: 'message-outline',
};
const KEPT_ITEM_ICONS = {
  ledger: 'book-open-outline',
  withdrawals: 'bank-outline',
  reports: 'flag-outline',
};

function EffectList({ title, tone, itemIcons }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {Object.entries(itemIcons).map(([item, icon]) => (
        <Row key={item}>
          <LeadingTile icon={icon} tone={tone} size={36} />
          <Text flex variant="caption">
            {t(`account:deletion.items.${item}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <>
      <EffectList
        title={t('account:deletion.erasedTitle')}
        tone="danger"
        itemIcons={ERASED_ITEM_ICONS}
      />
      <EffectList
        title={t('account:deletion.keptTitle')}
        tone="neutral"
        itemIcons={KEPT_ITEM_ICONS}
      />
    </>
  );
}
