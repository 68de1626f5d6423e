// Each group lists folded spellings of one word, starting with the spelling that keys use.

const NAME_WORD_GROUPS = ['st saint sankt', 'ste sainte', 'ft fort', 'mt mount'];

const STREET_TYPE_GROUPS = [
  'aly alley',
  'ave av avenue avenida avda',
  'blvd bd boulevard',
  'cir circle',
  'cl close',
  'cres crescent',
  'ct court',
  'dr drive',
  'gdns gardens',
  'hwy highway',
  'jl jln jalan',
  'ln lane',
  'pde parade',
  'pkwy parkway',
  'pl place platz',
  'rd road',
  'sq square',
  'st street',
  'str strasse',
  'ter tce terrace',
  'wy way',
];

const DIRECTION_GROUPS = [
  'n north',
  'ne northeast',
  'e east',
  'se southeast',
  's south',
  'sw southwest',
  'w west',
  'nw northwest',
];

function mapSpellings(groups: string[]): ReadonlyMap<string, string> {
  const abbreviations = new Map<string, string>();
  for (const group of groups) {
    const spellings = group.split(' ');
    for (const spelling of spellings) abbreviations.set(spelling, spellings[0] ?? spelling);
  }
  return abbreviations;
}

export const NAME_ABBREVIATIONS = mapSpellings(NAME_WORD_GROUPS);
export const STREET_TYPES = mapSpellings(STREET_TYPE_GROUPS);
export const STREET_ABBREVIATIONS = mapSpellings([
  ...NAME_WORD_GROUPS,
  ...STREET_TYPE_GROUPS,
  ...DIRECTION_GROUPS,
]);
