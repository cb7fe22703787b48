export const MONEY_ERRORS = {
  insufficient_funds: {
    status: 422,
    en: '{{neededBani, money}} is needed, and you have {{availableBani, money}} available.',
    ro: 'Ai nevoie de {{neededBani, money}}, dar ai disponibil doar {{availableBani, money}}.',
  },
  deposits_unavailable: {
    status: 422,
    en: 'Deposits are not available at the moment. You were not charged.',
    ro: 'Alimentările nu sunt disponibile momentan. Nu ți s-a luat niciun ban.',
  },
  deletion_blocked_by_pending_money: {
    status: 422,
    en: 'A deposit or withdrawal is still under way. You can delete your account once it ends.',
    ro: 'Ai o alimentare sau o retragere în curs. Îți poți șterge contul după ce se încheie.',
  },
  deletion_blocked_by_balance: {
    status: 422,
    en: 'You still have {{balanceBani, money}} in your wallet. Withdraw it, then delete your account.',
    ro: 'Mai ai {{balanceBani, money}} în portofel. Retrage banii, apoi șterge-ți contul.',
  },
};
