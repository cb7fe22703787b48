export const GENERAL_ERRORS = {
  invalid_request: {
    status: 400,
    en: 'The request could not be read.',
    ro: 'Cererea nu a putut fi citită.',
  },
  invalid_field: {
    status: 400,
    en: 'The field “{{field}}” is missing or not valid.',
    ro: 'Câmpul „{{field}}” lipsește sau nu este valid.',
  },
  unauthorized: {
    status: 401,
    en: 'Please sign in again.',
    ro: 'Te rugăm să intri din nou în cont.',
  },
  forbidden: {
    status: 403,
    en: 'You are not allowed to do this.',
    ro: 'Nu ai dreptul să faci asta.',
  },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended. Write to us from Help to find out more.',
    ro: 'Contul tău este suspendat. Scrie-ne din Ajutor ca să afli mai multe.',
  },
  not_found: { status: 404, en: 'We could not find this.', ro: 'Nu am găsit ce cauți.' },
  payload_too_large: {
    status: 413,
    en: 'The request is too large.',
    ro: 'Cererea este prea mare.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This request was already sent with different details.',
    ro: 'Această cerere a fost deja trimisă cu alte date.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Try again after {{retryAt, dateTime}}.',
    ro: 'Prea multe încercări. Încearcă din nou după {{retryAt, dateTime}}.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    ro: 'A apărut o problemă la noi. Te rugăm să încerci din nou.',
  },
  unavailable: {
    status: 503,
    en: 'Naveta cannot be reached right now. Please try again in a moment.',
    ro: 'Naveta nu răspunde acum. Te rugăm să încerci din nou în câteva clipe.',
  },
};
