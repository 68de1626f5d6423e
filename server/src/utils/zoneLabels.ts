// The zones whose last segment is obsolete, incomplete or far less known than the area it covers.
const FAMILIAR_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Asmara',
  'America/Coral_Harbour': 'Atikokan',
  'America/Grand_Turk': 'Turks and Caicos',
  'America/Guayaquil': 'Ecuador',
  'America/Kralendijk': 'Bonaire',
  'America/Lower_Princes': 'Sint Maarten',
  'America/Managua': 'Nicaragua',
  'America/Marigot': 'Saint Martin',
  'America/North_Dakota/Center': 'North Dakota',
  'America/Tegucigalpa': 'Honduras',
  'Asia/Colombo': 'Sri Lanka',
  'Asia/Ho_Chi_Minh': 'Vietnam',
  'Asia/Jayapura': 'Eastern Indonesia',
  'Asia/Kolkata': 'India',
  'Asia/Kuching': 'East Malaysia',
  'Asia/Makassar': 'Bali',
  'Asia/Pontianak': 'West Kalimantan',
  'Asia/Thimphu': 'Bhutan',
  'Atlantic/Canary': 'Canary Islands',
  'Atlantic/Faeroe': 'Faroe Islands',
  'Atlantic/Stanley': 'Falkland Islands',
  'Australia/Lindeman': 'Whitsundays',
  'Europe/Mariehamn': 'Åland',
  'Indian/Christmas': 'Christmas Island',
  'Indian/Mahe': 'Seychelles',
  'Indian/Reunion': 'Réunion',
  'Pacific/Easter': 'Easter Island',
  'Pacific/Efate': 'Vanuatu',
  'Pacific/Guadalcanal': 'Solomon Islands',
  'Pacific/Honolulu': 'Hawaii',
  'Pacific/Norfolk': 'Norfolk Island',
  'Pacific/Tongatapu': 'Tonga',
  'Pacific/Wake': 'Wake Island',
};

/** Returns "New York time" for `America/New_York`, and "Bali time" for `Asia/Makassar`. */
export function formatZoneLabel(zone: string): string {
  // The sign in an Etc/GMT name is the opposite of the offset's.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(zone) ?? [];
  if (hours) return `UTC${sign === '+' ? '-' : '+'}${hours}`;
  if (!zone.includes('/')) return zone;
  const cityName = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${FAMILIAR_NAMES[zone] ?? cityName} time`;
}
