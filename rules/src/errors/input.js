export const INPUT_ERRORS = {
  amount_invalid: {
    status: 400,
    en: 'Enter an amount, such as 20.50.',
    ro: 'Scrie o sumă, de exemplu 20,50.',
  },
  amount_ambiguous: {
    status: 400,
    en: 'Do you mean {{largerLei}} RON or {{smallerBani, money}}? Type it the same way.',
    ro: 'Te referi la {{largerLei}} RON sau la {{smallerBani, money}}? Scrie suma într-una dintre aceste forme.',
  },
  amount_too_precise: {
    status: 400,
    en: 'Use at most two decimals.',
    ro: 'Folosește cel mult două zecimale.',
  },
  amount_too_small: {
    status: 400,
    en: 'The smallest amount is {{minBani, money}}.',
    ro: 'Suma minimă este {{minBani, money}}.',
  },
  amount_too_large: {
    status: 400,
    en: 'The largest amount is {{maxBani, money}}.',
    ro: 'Suma maximă este {{maxBani, money}}.',
  },
  count_out_of_range: {
    status: 400,
    en: 'Enter a whole number of bottles from {{min}} to {{max}}.',
    ro: 'Scrie un număr întreg de sticle, între {{min}} și {{max}}.',
  },
  iban_invalid: {
    status: 400,
    en: 'An IBAN starts with the letters RO and has only letters and digits.',
    ro: 'Un IBAN începe cu literele RO și are doar litere și cifre.',
  },
  iban_not_romanian: {
    status: 400,
    en: 'This IBAN is not Romanian. We can pay only to an IBAN that starts with RO.',
    ro: 'Acest IBAN nu este românesc. Putem plăti doar într-un IBAN care începe cu RO.',
  },
  iban_wrong_length: {
    status: 400,
    en: 'A Romanian IBAN has 24 characters. This one has {{length}}.',
    ro: 'Un IBAN românesc are 24 de caractere. Acesta are {{length}}.',
  },
  iban_checksum: {
    status: 400,
    en: 'This IBAN has a typing error. Check each character.',
    ro: 'Acest IBAN are o greșeală de scriere. Verifică fiecare caracter.',
  },
  email_invalid: {
    status: 400,
    en: 'Enter an e-mail address, such as ana@example.com.',
    ro: 'Scrie o adresă de e-mail, de exemplu nume@exemplu.ro.',
  },
  code_malformed: { status: 400, en: 'The code has six digits.', ro: 'Codul are șase cifre.' },
  phone_invalid: {
    status: 400,
    en: 'Enter a phone number, such as 0712 345 678.',
    ro: 'Scrie un număr de telefon, de exemplu 0712 345 678.',
  },
  text_required: {
    status: 400,
    en: 'Please fill this in.',
    ro: 'Te rugăm să completezi acest câmp.',
  },
  text_too_long: {
    status: 400,
    en: 'The text is too long. Character limit: {{maxLength}}.',
    ro: 'Textul este prea lung. Limita de caractere: {{maxLength}}.',
  },
  text_invalid: {
    status: 400,
    en: 'The text has a hidden character that we cannot store. Please type it again.',
    ro: 'Textul are un caracter ascuns pe care nu îl putem salva. Te rugăm să îl scrii din nou.',
  },
  text_not_single_line: {
    status: 400,
    en: 'Write this as plain text on one line.',
    ro: 'Scrie textul simplu, pe un singur rând.',
  },
  pickup_days_required: {
    status: 400,
    en: 'Choose at least one day.',
    ro: 'Alege cel puțin o zi.',
  },
  pickup_hours_reversed: {
    status: 400,
    en: 'The end time must be after the start time.',
    ro: 'Ora de sfârșit trebuie să fie după ora de început.',
  },
};
