import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

/** Explains, when `count` exceeds the declared count of `order`, that the excess is not paid for. */
export function SettlementCapNotice({ order: { role, declaredCount }, count }) {
  const { t } = useTranslation();
  if (!count || count <= declaredCount) return null;
  return <Notice message={t(`orders:settlementCap.${role}`, { declaredCount })} />;
}
