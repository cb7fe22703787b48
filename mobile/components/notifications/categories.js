import { ACCOUNT_KINDS } from '../../hooks/notifications/useNotificationFeed';
import { STATUS_STYLES } from '../common';

/** A category gives the notification kinds that it lists their title and icon. */
const CATEGORIES = [
  { name: 'claimed', kinds: ['claimed'], ...STATUS_STYLES.claimed },
  { name: 'pickedUp', kinds: ['picked_up'], ...STATUS_STYLES.picked_up },
  { name: 'completed', kinds: ['confirmed', 'auto_completed'], ...STATUS_STYLES.completed },
  { name: 'dispute', kinds: ['disputed'], ...STATUS_STYLES.disputed },
  { name: 'ruling', kinds: ['resolved', 'voided'], icon: 'scale-balance', tone: 'info' },
  { name: 'release', kinds: ['released', 'expired'], icon: 'undo-variant', tone: 'warning' },
  { name: 'request', kinds: ['release_requested'], icon: 'undo-variant', tone: 'warning' },
  {
    name: 'reminder',
    kinds: ['pickup_reminder', 'confirmation_reminder', 'still_available'],
    icon: 'alarm',
    tone: 'warning',
  },
  { name: 'message', kinds: ['message'], icon: 'message-text-outline', tone: 'info' },
  { name: 'account', kinds: ACCOUNT_KINDS, icon: 'shield-account-outline', tone: 'warning' },
];

const ORDER_CATEGORY = { name: 'order', icon: 'bell-outline', tone: 'info' };
const WALLET_CATEGORY = { name: 'wallet', icon: 'wallet-outline', tone: 'neutral' };

export function getCategory({ kind, orderId }) {
  const defaultCategory = orderId ? ORDER_CATEGORY : WALLET_CATEGORY;
  return CATEGORIES.find(({ kinds }) => kinds.includes(kind)) ?? defaultCategory;
}
