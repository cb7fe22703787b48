import { useTranslation } from 'react-i18next';
import { Screen } from '../common';
import { Column, EmptyState } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { HomeButton } from './HomeButton';

/** Replaces an order that the user cannot have. `code` is the error code that says why. */
export function UnavailableOrder({ code }) {
  const { t } = useTranslation();
  const title = t(`errors:${code}`);
  useAnnouncement(title);
  return (
    <Screen title={t('orders:title')} footer={<HomeButton />}>
      <Column flex justify="center" role="alert">
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title={title}
          message={t(`orders:unavailable.${code}`)}
        />
      </Column>
    </Screen>
  );
}
