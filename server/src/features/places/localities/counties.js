import { joinKeys, toNameKey } from '../text/tokenize.js';

/** Each county's GeoNames admin1 code, vehicle registration code and name. */
const COUNTIES = [
  ['01', 'AB', 'Alba'],
  ['02', 'AR', 'Arad'],
  ['03', 'AG', 'Argeș'],
  ['04', 'BC', 'Bacău'],
  ['05', 'BH', 'Bihor'],
  ['06', 'BN', 'Bistrița-Năsăud'],
  ['07', 'BT', 'Botoșani'],
  ['08', 'BR', 'Brăila'],
  ['09', 'BV', 'Brașov'],
  ['10', 'B', 'București'],
  ['11', 'BZ', 'Buzău'],
  ['12', 'CS', 'Caraș-Severin'],
  ['13', 'CJ', 'Cluj'],
  ['14', 'CT', 'Constanța'],
  ['15', 'CV', 'Covasna'],
  ['16', 'DB', 'Dâmbovița'],
  ['17', 'DJ', 'Dolj'],
  ['18', 'GL', 'Galați'],
  ['19', 'GJ', 'Gorj'],
  ['20', 'HR', 'Harghita'],
  ['21', 'HD', 'Hunedoara'],
  ['22', 'IL', 'Ialomița'],
  ['23', 'IS', 'Iași'],
  ['25', 'MM', 'Maramureș'],
  ['26', 'MH', 'Mehedinți'],
  ['27', 'MS', 'Mureș'],
  ['28', 'NT', 'Neamț'],
  ['29', 'OT', 'Olt'],
  ['30', 'PH', 'Prahova'],
  ['31', 'SJ', 'Sălaj'],
  ['32', 'SM', 'Satu Mare'],
  ['33', 'SB', 'Sibiu'],
  ['34', 'SV', 'Suceava'],
  ['35', 'TR', 'Teleorman'],
  ['36', 'TM', 'Timiș'],
  ['37', 'TL', 'Tulcea'],
  ['38', 'VS', 'Vaslui'],
  ['39', 'VL', 'Vâlcea'],
  ['40', 'VN', 'Vrancea'],
  ['41', 'CL', 'Călărași'],
  ['42', 'GR', 'Giurgiu'],
  ['43', 'IF', 'Ilfov'],
];

const COUNTY_BY_ADMIN_CODE = new Map(COUNTIES.map(([adminCode, , name]) => [adminCode, name]));

const COUNTY_BY_KEY = new Map([
  ...COUNTIES.map(([, , name]) => [toNameKey(name), name]),
  ['bistrita', 'Bistrița-Năsăud'],
  ['caras', 'Caraș-Severin'],
]);

// A lone "B" is far more often a stair than the capital.
const COUNTY_BY_VEHICLE_CODE = new Map(
  COUNTIES.filter(([, code]) => code !== 'B').map(([, code, name]) => [code.toLowerCase(), name]),
);

export function getCountyByAdminCode(adminCode) {
  return COUNTY_BY_ADMIN_CODE.get(adminCode);
}

/** Returns the name of the county that `tokens` spell or abbreviate, or undefined. */
export function findCounty(tokens) {
  const countyByCode = tokens.length === 1 && COUNTY_BY_VEHICLE_CODE.get(tokens[0].folded);
  return countyByCode || COUNTY_BY_KEY.get(joinKeys(tokens));
}
