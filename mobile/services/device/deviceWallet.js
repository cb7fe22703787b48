export const deviceWallet = {};
