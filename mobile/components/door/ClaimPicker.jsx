import { useTranslation } from 'react-i18next';
import { RadioList } from '../ui';
import { listClaims } from './counterparty';

const MAX_LISTED_CLAIMS = 5;

/** Lets a recycler say which collector they mean, if the order has had several. */
export function ClaimPicker({ order, value, onChange }) {
  const { t } = useTranslation();
  const claims = order.role === 'recycler' ? listClaims(order) : [];
  if (claims.length < 2) return null;

  const options = claims.slice(0, MAX_LISTED_CLAIMS).map(({ claimNumber, claimedAt }, index) => {
    const currentName = index === 0 && order.counterparty?.displayName;
    return {
      value: claimNumber,
      label: currentName || t('door:safety.earlierCollector', { claimedAt }),
    };
  });
  return (
    <RadioList
      label={t('door:safety.whichCollector')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
