import type { ChildRequest } from '@bank/domain/requests/request';
import { mdiBroom, mdiFlagOutline, mdiShoppingOutline, mdiSproutOutline } from '@mdi/js';

interface RequestKindText {
  icon: string;
  describeForParent: (childName: string, amount: string) => string;
  describeForChild: (amount: string) => string;
}

export const REQUEST_KINDS: Record<ChildRequest['kind'], RequestKindText> = {
  SPEND: {
    icon: mdiShoppingOutline,
    describeForParent: (childName, amount) => `${childName} asks to spend ${amount}`,
    describeForChild: (amount) => `Spend ${amount}`,
  },
  SAVE: {
    icon: mdiSproutOutline,
    describeForParent: (childName, amount) => `${childName} asks to move ${amount} to Savings`,
    describeForChild: (amount) => `Move ${amount} to Savings`,
  },
  GOAL: {
    icon: mdiFlagOutline,
    describeForParent: (childName, amount) => `${childName} asks for a goal of ${amount}`,
    describeForChild: (amount) => `New goal of ${amount}`,
  },
  JOB: {
    icon: mdiBroom,
    describeForParent: (childName, amount) => `${childName} did a job for ${amount}`,
    describeForChild: (amount) => `Job for ${amount}`,
  },
};

export function formatRequestNote({ emoji, note }: ChildRequest): string {
  return emoji === null ? note : `${emoji} ${note}`;
}
