import type { Options as PortraitOptions } from '@dicebear/open-peeps';
import type { YogaStyle } from '@unfurl/contract';
import type { CITIES } from './venues.ts';

export interface SamplePerson {
  name: string;
  styles: YogaStyle[];
  portrait: [head: NonNullable<PortraitOptions['head']>[number], skinColor: string];
}

export interface SampleTeacher extends SamplePerson {
  city: keyof typeof CITIES;
  bio: string;
}

export const SAMPLE_STUDENT: SamplePerson = {
  name: 'Alex Rivera',
  styles: ['vinyasa', 'yin'],
  portrait: ['medium2', 'd08b5b'],
};

export const TEACHERS = {
  mira: {
    name: 'Mira Shah',
    city: 'San Francisco',
    styles: ['vinyasa', 'yin', 'restorative'],
    portrait: ['long', 'd08b5b'],
    bio: 'I teach slow, strong vinyasa for people who sit too much. Expect clear cues, long exhales and time to get things wrong. Twelve years of teaching, most of them in the Mission.',
  },
  daniel: {
    name: 'Daniel Okafor',
    city: 'Oakland',
    styles: ['power', 'vinyasa'],
    portrait: ['flatTop', '694d3d'],
    bio: 'A former sprinter who found yoga through a torn hamstring. My classes are athletic and friendly, with an easier option for everything and a good playlist.',
  },
  lucia: {
    name: 'Lucía López',
    city: 'San Francisco',
    styles: ['yin', 'restorative'],
    portrait: ['longBangs', 'edb98a'],
    bio: 'Long holds, low light and plenty of blankets. I teach in English and Spanish, and I will never ask you to hurry.',
  },
  kenji: {
    name: 'Kenji Watanabe',
    city: 'Berkeley',
    styles: ['ashtanga'],
    portrait: ['short1', 'edb98a'],
    bio: 'Traditional Ashtanga, taught one posture at a time. Complete beginners are welcome in the Mysore room: you need only turn up.',
  },
  ruth: {
    name: 'Ruth Adler',
    city: 'Berkeley',
    styles: ['iyengar', 'hatha'],
    portrait: ['grayBun', 'ffdbb4'],
    bio: 'Thirty years of Iyengar practice, with a special interest in backs, knees and growing older well. We use props, and we take our time.',
  },
  harpreet: {
    name: 'Harpreet Singh',
    city: 'Oakland',
    styles: ['kundalini', 'other'],
    portrait: ['turban', 'ae5d29'],
    bio: 'Breath, mantra and movement, ending with the gong. Come as you are, and stay for tea afterwards.',
  },
  amara: {
    name: 'Amara Bell',
    city: 'Oakland',
    styles: ['prenatal', 'restorative'],
    portrait: ['longAfro', '694d3d'],
    bio: 'Doula and mother of three. I teach pregnancy and postnatal classes where you can move, rest and meet other parents.',
  },
  theo: {
    name: 'Théo Marchand',
    city: 'Sausalito',
    styles: ['hatha', 'vinyasa'],
    portrait: ['bun2', 'ffdbb4'],
    bio: 'I teach outdoors whenever the fog allows. Simple postures, sea air and the occasional curious dog.',
  },
  noor: {
    name: 'Noor Haddad',
    city: 'San Francisco',
    styles: ['hatha', 'restorative', 'other'],
    portrait: ['hijab', 'd08b5b'],
    bio: 'A physiotherapist by day. My classes suit beginners, stiff people and anyone who thinks that yoga is not for them.',
  },
  ingrid: {
    name: 'Ingrid Sørensen',
    city: 'Palo Alto',
    styles: ['power', 'ashtanga'],
    portrait: ['mediumStraight', 'ffdbb4'],
    bio: 'Strength first, then flexibility. I break arm balances and inversions into steps that anyone can practise.',
  },
  mei: {
    name: 'Mei Lin Chow',
    city: 'San Francisco',
    styles: ['yin', 'other'],
    portrait: ['bangs', 'edb98a'],
    bio: 'Yin, qigong and meditation, in the studio and online. Short, quiet classes that fit round a working day.',
  },
  sean: {
    name: 'Seán O’Brien',
    city: 'Half Moon Bay',
    styles: ['vinyasa', 'iyengar'],
    portrait: ['short4', 'ffdbb4'],
    bio: 'Yoga for surfers, climbers and runners. We look after shoulders and hips so that you can keep doing what you love.',
  },
} satisfies Record<string, SampleTeacher>;

export type TeacherKey = keyof typeof TEACHERS;

export const SAMPLE_TEACHER: SampleTeacher = TEACHERS.mira;
export const FOLLOWED_TEACHER_KEYS: TeacherKey[] = ['mira', 'daniel', 'lucia', 'theo'];

export const OTHER_STUDENT_NAMES = [
  'Priya Nair',
  'Jordan Lee',
  'Sofia Rossi',
  'Marcus Webb',
  'Hana Kim',
  'Jürgen Vogel',
  'Tasha Greene',
  'Omar Aziz',
  'Chloe Tran',
  'Ben Carter',
  'Yasmin Farah',
  'Diego Morales',
  'Erin Walsh',
  'Wei Zhang',
  'Nadia Petrova',
  'Sam Whitfield',
];
