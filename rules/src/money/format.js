const SEPARATORS = {
  en: { decimal: '.', thousands: ',' },
  ro: { decimal: ',', thousands: '.' },
};

function splitAmount(amountBani) {
  const digits = String(Math.abs(amountBani)).padStart(3, '0');
  return { sign: amountBani < 0 ? '-' : '', lei: digits.slice(0, -2), bani: digits.slice(-2) };
}

/** Formats an amount for an input field or a machine: "1000.00", or "1000,00" in Romanian. */
export function formatAmount(amountBani, language) {
  const { sign, lei, bani } = splitAmount(amountBani);
  return `${sign}${lei}${SEPARATORS[language].decimal}${bani}`;
}

/** Formats an amount for display: "1,000.00 RON", or "1.000,00 RON" in Romanian. */
export function formatMoney(amountBani, language) {
  const { sign, lei, bani } = splitAmount(amountBani);
  const { decimal, thousands } = SEPARATORS[language];
  const groupedLei = lei.replace(/\B(?=(\d{3})+$)/g, thousands);
  return `${sign}${groupedLei}${decimal}${bani} RON`;
}
