export const ACCOUNT_ERRORS = {
  code_invalid: {
    status: 401,
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    ro: 'Codul este greșit sau a expirat. Verifică-l sau cere unul nou.',
  },
  code_attempts_exhausted: {
    status: 401,
    en: 'This code was tried too many times. Ask for a new one.',
    ro: 'Codul a fost încercat de prea multe ori. Cere unul nou.',
  },
  code_recently_sent: {
    status: 429,
    en: 'We have just sent a code to this address. Wait a minute before asking for another.',
    ro: 'Tocmai am trimis un cod la această adresă. Așteaptă un minut înainte să ceri altul.',
  },
  email_refused: {
    status: 422,
    en: 'This address does not receive e-mail. Check it for a typing error.',
    ro: 'Această adresă nu primește e-mailuri. Verifică dacă ai scris-o corect.',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Please try again in a few minutes.',
    ro: 'Nu am putut trimite e-mailul. Te rugăm să încerci din nou în câteva minute.',
  },
  provider_unavailable: {
    status: 503,
    en: '{{providerName}} is not answering. Try again, or continue with e-mail.',
    ro: '{{providerName}} nu răspunde. Încearcă din nou sau continuă cu e-mailul.',
  },
  provider_sign_in_failed: {
    status: 401,
    en: 'We could not sign you in. Try again, or continue with e-mail.',
    ro: 'Nu am reușit să te conectăm. Încearcă din nou sau continuă cu e-mailul.',
  },
  email_confirmation_required: {
    status: 422,
    en: 'To finish, confirm {{email}} with a code from us.',
    ro: 'Ca să termini, confirmă adresa {{email}} cu un cod de la noi.',
  },
  role_switch_blocked: {
    status: 422,
    en: 'You cannot switch role while your order at {{areaText}} is under way. It clears by itself on {{deadlineAt, dateTime}}.',
    ro: 'Nu poți schimba rolul cât timp comanda din {{areaText}} este în desfășurare. Se încheie de la sine pe {{deadlineAt, dateTime}}.',
  },
  deletion_needs_consent: {
    status: 422,
    en: 'Your wallet holds {{balanceBani, money}}, which is too little to withdraw. To delete your account, agree to give it up.',
    ro: 'Ai în portofel {{balanceBani, money}}, prea puțin pentru o retragere. Ca să îți ștergi contul, confirmă că renunți la această sumă.',
  },
};
