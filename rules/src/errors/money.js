export const MONEY_ERRORS = {
  insufficient_funds: {
    status: 422,
    en: '{{neededBani, money}} is needed, and you have {{availableBani, money}} available.',
    ro: 'Este nevoie de {{neededBani, money}}, iar tu ai disponibil {{availableBani, money}}.',
  },
};
