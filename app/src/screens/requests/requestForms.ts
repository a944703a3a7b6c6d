import { noteSchema } from '@bank/domain/bank/text';
import { goalSchema } from '@bank/domain/goals/goal';

export const REQUEST_FORM_KINDS = ['SPEND', 'SAVE', 'GOAL'] as const;

export type RequestFormKind = (typeof REQUEST_FORM_KINDS)[number];

export const REQUEST_FORMS = {
  SPEND: {
    title: 'Spend some money',
    amountLabel: 'How much?',
    note: { label: 'What is it for?', schema: noteSchema },
  },
  SAVE: { title: 'Move money to Savings', amountLabel: 'How much?', note: null },
  GOAL: {
    title: 'Save for something new',
    amountLabel: 'What does it cost?',
    note: { label: 'What is it?', schema: goalSchema.shape.name },
  },
} satisfies Record<RequestFormKind, object>;
