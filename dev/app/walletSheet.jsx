export const deviceWallet = {};

export function WalletSheetHost() {
  return null;
}
