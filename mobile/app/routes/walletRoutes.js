import DepositScreen from '../DepositScreen';
import WithdrawScreen from '../WithdrawScreen';

export const walletRoutes = [
  {
    name: 'Deposit',
    component: DepositScreen,
    path: 'wallet/deposit',
    parse: { neededBani: Number },
  },
  { name: 'Withdraw', component: WithdrawScreen, path: 'wallet/withdraw' },
];
