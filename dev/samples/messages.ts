import type { TeacherKey } from './people.ts';

export const MESSAGES: { author: TeacherKey; hoursAgo: number; text: string }[] = [
  {
    author: 'mira',
    hoursAgo: 2,
    text: 'A thought for the week: you do not have to be flexible to start, any more than you have to be clean to take a bath. See you on the mat.',
  },
  {
    author: 'daniel',
    hoursAgo: 36,
    text: 'Handstand foundations filled up in a day, thank you! I am looking for a second date and will post it here first.',
  },
  {
    author: 'lucia',
    hoursAgo: 45,
    text: 'Cannot sleep? Lie with your legs up the wall for five minutes, and let each breath out last a little longer than the breath in.',
  },
  {
    author: 'theo',
    hoursAgo: 70,
    text: 'Two seals watched the whole of our last sunrise class. Mornings are cool by the water, so bring socks and a hat.',
  },
  {
    author: 'mira',
    hoursAgo: 120,
    text: 'The redwoods retreat is open for booking. There are only twelve beds, and I can help to arrange lifts from the city.',
  },
  { author: 'harpreet', hoursAgo: 30, text: 'The new gong has arrived. It is wider than my door.' },
  {
    author: 'amara',
    hoursAgo: 55,
    text: 'Three babies were born to our lunchtime class this month. Congratulations to you all.',
  },
];
