import * as z from 'zod';
import { idSchema, monthSchema, rowFields, scaleSchema } from '../bank/fields';
import { type Mills, toMills } from '../money/mills';

export const ACCOUNT_TYPES = ['EVERYDAY', 'SAVINGS'] as const;

export const accountSchema = z.object({
  ...rowFields,
  childId: idSchema,
  type: z.enum(ACCOUNT_TYPES),
  balanceMinor: z.int().describe('Derived: the sum of the live transactions'),
  scale: scaleSchema,
  interestPaidThrough: monthSchema
    .nullable()
    .describe('Imported history: this month and all earlier ones are closed permanently'),
});

export type Account = z.infer<typeof accountSchema>;
export type AccountType = Account['type'];

export const ACCOUNT_NAMES: Record<AccountType, string> = {
  EVERYDAY: 'Everyday',
  SAVINGS: 'Savings',
};

export function getBalanceMills(account: Account): Mills {
  return toMills(account.balanceMinor, account.scale);
}

export function getOtherAccountType(type: AccountType): AccountType {
  return type === 'SAVINGS' ? 'EVERYDAY' : 'SAVINGS';
}
