import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, OnlineButton, PagedList, Screen } from '../components/common';
import { NotificationCard } from '../components/notifications/NotificationCard';
import { EmptyState } from '../components/ui';
import {
  useMarkNotificationsRead,
  useNotificationFeed,
  useOpenNotification,
} from '../hooks/notifications/useNotificationFeed';
import { useNow } from '../hooks/useNow';

const getNotifications = (page) => page.notifications;

function MarkAllButton() {
  const { t } = useTranslation();
  const { mutate: markRead, isPending, error } = useMarkNotificationsRead();
  return (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        compact
        variant="secondary"
        icon="check-all"
        label={t('notifications:markAllRead')}
        loading={isPending}
        onPress={() => markRead({})}
      />
    </>
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotificationFeed();
  const openNotification = useOpenNotification();
  const now = useNow();
  const count = query.data?.pages[0].unreadCount ?? 0;

  const renderNotification = useCallback(
    ({ item }) => <NotificationCard notification={item} now={now} onPress={openNotification} />,
    [now, openNotification],
  );

  return (
    <Screen
      scroll={false}
      title={t('notifications:title')}
      subtitle={count > 0 && t('notifications:unreadCount', { count })}
      query={query}
    >
      <PagedList
        query={query}
        getItems={getNotifications}
        renderItem={renderNotification}
        header={count > 0 && <MarkAllButton />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications:empty.title')}
            message={t('notifications:empty.message')}
          />
        }
      />
    </Screen>
  );
}
