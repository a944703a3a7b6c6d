import type { CHILD_COLOURS } from '@bank/domain/family/childColours';
import type { Goal } from '@bank/domain/goals/goal';
import type { Schedule } from '@bank/domain/schedules/schedule';

interface SampleEntry {
  note: string;
  amountMinor: number;
}

export interface SampleChild {
  name: string;
  colourName: (typeof CHILD_COLOURS)[number]['name'];
  pocketMoney: Pick<Schedule, 'amountMinor' | 'every' | 'savingsPercent'>;
  /** Percent a month. */
  teachingRate?: number;
  /** Lodged in Savings on the first day. */
  openingMinor: number;
  /** Lodged in Savings every year on `monthDay` (mm-dd). */
  gifts: (SampleEntry & { monthDay: string })[];
  /** Two a month are withdrawn from Everyday, in rotation. */
  purchases: SampleEntry[];
  /** Moved from Everyday to Savings every sixth month. */
  transferMinor: number;
  /** Withdrawn from Savings once, halfway through the history. */
  savingsPurchase: SampleEntry;
  goals: Pick<Goal, 'name' | 'emoji' | 'amountMinor'>[];
}

export const SAMPLE_CHILDREN = {
  ava: {
    name: 'Ava',
    colourName: 'Green',
    pocketMoney: { amountMinor: 500, every: 'WEEK', savingsPercent: 40 },
    teachingRate: 2,
    openingMinor: 5000,
    gifts: [{ monthDay: '05-14', note: 'Birthday money from Granny', amountMinor: 2000 }],
    purchases: [
      { note: 'Comic', amountMinor: 450 },
      { note: 'Gel pens', amountMinor: 599 },
      { note: 'Ice cream', amountMinor: 320 },
      { note: 'School book fair', amountMinor: 799 },
      { note: 'Football cards', amountMinor: 400 },
      { note: 'Present for a friend', amountMinor: 650 },
      { note: 'Hot chocolate', amountMinor: 380 },
    ],
    transferMinor: 1000,
    savingsPurchase: { note: 'Roller skates', amountMinor: 5499 },
    goals: [
      { name: 'Telescope', emoji: '🔭', amountMinor: 28000 },
      { name: 'Mountain bike', emoji: '🚲', amountMinor: 59000 },
      { name: 'Pony camp', emoji: '🐴', amountMinor: 24000 },
    ],
  },
  ben: {
    name: 'Ben',
    colourName: 'Orange',
    pocketMoney: { amountMinor: 200, every: 'WEEK', savingsPercent: 25 },
    openingMinor: 840,
    gifts: [{ monthDay: '09-03', note: 'Birthday money from Granny', amountMinor: 1000 }],
    purchases: [
      { note: 'Stickers', amountMinor: 150 },
      { note: 'Toy dinosaur', amountMinor: 399 },
      { note: 'Ice pop', amountMinor: 180 },
      { note: 'Bubbles', amountMinor: 200 },
      { note: 'Colouring book', amountMinor: 350 },
    ],
    transferMinor: 400,
    savingsPurchase: { note: 'Scooter', amountMinor: 5900 },
    goals: [{ name: 'Train set', emoji: '🚂', amountMinor: 12000 }],
  },
  cleo: {
    name: 'Cleo',
    colourName: 'Violet',
    pocketMoney: { amountMinor: 3000, every: 'MONTH', savingsPercent: 20 },
    openingMinor: 7250,
    gifts: [
      { monthDay: '02-21', note: 'Birthday money from Granny', amountMinor: 3000 },
      { monthDay: '08-18', note: "Minding next door's cat", amountMinor: 2500 },
    ],
    purchases: [
      { note: 'Cinema', amountMinor: 950 },
      { note: 'Sketchbook', amountMinor: 1199 },
      { note: 'Bubble tea', amountMinor: 580 },
      { note: 'Phone case', amountMinor: 1400 },
      { note: 'Pizza with friends', amountMinor: 900 },
    ],
    transferMinor: 1500,
    savingsPurchase: { note: 'Headphones', amountMinor: 8999 },
    goals: [
      { name: 'Electric guitar', emoji: '🎸', amountMinor: 59900 },
      { name: 'Concert ticket', emoji: '🎤', amountMinor: 8500 },
    ],
  },
} satisfies Record<string, SampleChild>;
