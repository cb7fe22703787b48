/** The most common banks, by characters 5 to 8 of a Romanian IBAN. */
const BANK_NAMES = {
  BACX: 'UniCredit Bank',
  BRDE: 'BRD',
  BTRL: 'Banca Transilvania',
  CECE: 'CEC Bank',
  INGB: 'ING Bank',
  REVO: 'Revolut',
  RNCB: 'BCR',
  RZBR: 'Raiffeisen Bank',
};

/** `iban` is in its electronic form. Returns undefined for any other bank. */
export function findBankName(iban) {
  return BANK_NAMES[iban.slice(4, 8)];
}
