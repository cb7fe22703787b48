import { getErrorMessages } from '@naveta/rules';
import enAccount from './languages/en/account.json';
import enCommon from './languages/en/common.json';
import enDoor from './languages/en/door.json';
import enHelp from './languages/en/help.json';
import enMap from './languages/en/map.json';
import enNotifications from './languages/en/notifications.json';
import enOrders from './languages/en/orders.json';
import enProgress from './languages/en/progress.json';
import enWallet from './languages/en/wallet.json';
import roAccount from './languages/ro/account.json';
import roCommon from './languages/ro/common.json';
import roDoor from './languages/ro/door.json';
import roHelp from './languages/ro/help.json';
import roMap from './languages/ro/map.json';
import roNotifications from './languages/ro/notifications.json';
import roOrders from './languages/ro/orders.json';
import roProgress from './languages/ro/progress.json';
import roWallet from './languages/ro/wallet.json';

/** The translations by language and namespace. */
export const resources = {
  en: {
    account: enAccount,
    common: enCommon,
    door: enDoor,
    help: enHelp,
    map: enMap,
    notifications: enNotifications,
    orders: enOrders,
    progress: enProgress,
    wallet: enWallet,
    errors: getErrorMessages('en'),
  },
  ro: {
    account: roAccount,
    common: roCommon,
    door: roDoor,
    help: roHelp,
    map: roMap,
    notifications: roNotifications,
    orders: roOrders,
    progress: roProgress,
    wallet: roWallet,
    errors: getErrorMessages('ro'),
  },
};
