export const ACCOUNT_ERRORS = {
  code_invalid: {
    status: 401,
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    ro: 'Codul este greșit sau a expirat. Verifică-l sau cere unul nou.',
  },
  role_switch_blocked: {
    status: 422,
    en: 'You cannot switch role while your order at {{areaText}} is under way. It clears by itself on {{deadlineAt, dateTime}}.',
    ro: 'Nu poți schimba rolul cât timp comanda din {{areaText}} este în desfășurare. Se încheie de la sine pe {{deadlineAt, dateTime}}.',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Please try again in a few minutes.',
    ro: 'Nu am putut trimite e-mailul. Te rugăm să încerci din nou în câteva minute.',
  },
};
