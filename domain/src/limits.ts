export const MEGABYTE = 1024 * 1024;

export interface FileSizeLimit {
  maxBytes: number;
  /** What users read when a file is larger. */
  message: string;
}

/** Every bound that the domain enforces. Amounts are in mills (thousandths of the major unit). */
export const LIMITS = {
  bankNameLength: 40,
  childNameLength: 30,
  memberNameLength: 30,
  titleLength: 40,
  noteLength: 100,
  emojiLength: 16,
  /** Counts the owner, the other members and the unexpired invitations. */
  memberCount: 8,
  childCount: 12,
  schedulesPerChild: 10,
  openGoalsPerChild: 50,
  waitingRequestsPerChild: 50,
  openJobCount: 200,
  familyRowCount: 1_000_000,
  amountMills: 1_000_000_000,
  /** Keeps the sum of all 24 balances of a family below `Number.MAX_SAFE_INTEGER`. */
  balanceMills: 100_000_000_000_000,
  annualRatePercent: 20,
  teachingRatePercent: 10,
  earliestDay: '1990-01-01',
  changesPerBatch: 500,
  /** Summed over a batch's schedules. Twelve children's 18 years are 79,000 days. */
  backPayDaysPerBatch: 100_000,
} as const;
