/** Writes a Romanian E.164 number as people dial it at home. Other numbers stay as they are. */
export function formatPhone(phone) {
  return phone.replace(/^\+40(\d{3})(\d{3})(\d{3})$/, '0$1\u00a0$2\u00a0$3');
}
