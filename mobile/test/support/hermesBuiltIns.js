// Removes the Intl APIs that Hermes lacks, so that a use in the app or in a library fails a test.
const HERMES_INTL_APIS = ['Collator', 'DateTimeFormat', 'getCanonicalLocales', 'NumberFormat'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_APIS.includes(name)) delete Intl[name];
}
// Hermes has this method on Android only.
delete Intl.NumberFormat.prototype.formatToParts;
