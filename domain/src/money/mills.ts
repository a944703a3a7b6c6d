/**
 * An integer count of thousandths of the major unit. It is the finest ISO 4217 scale in family
 * use, so amounts stored at different scales add exactly.
 */
export type Mills = number;

export const SCALES = [0, 2, 3] as const;

/** The number of decimals of a stored amount. */
export type Scale = (typeof SCALES)[number];

export interface Amount {
  amountMinor: number;
  scale: Scale;
}

const MILLS_PER_MINOR_UNIT = { 0: 1000, 2: 10, 3: 1 } as const;

export function toMills(minor: number, scale: Scale): Mills {
  return minor * MILLS_PER_MINOR_UNIT[scale];
}

export function toMinor(mills: Mills, scale: Scale): number {
  const minor = mills / MILLS_PER_MINOR_UNIT[scale];
  if (!Number.isSafeInteger(minor)) {
    throw new RangeError(`mills=${mills} is not representable at scale=${scale}`);
  }
  return minor;
}

/** Returns the smallest scale, at least `minimumScale`, that represents `mills` exactly. */
export function getExactScale(mills: Mills, minimumScale: Scale): Scale {
  const isExact = (scale: Scale) => mills % MILLS_PER_MINOR_UNIT[scale] === 0;
  return SCALES.find((scale) => scale >= minimumScale && isExact(scale)) ?? 3;
}

export function getAmountMills({ amountMinor, scale }: Amount): Mills {
  return toMills(amountMinor, scale);
}

export function toAmount(mills: Mills, minimumScale: Scale): Amount {
  const scale = getExactScale(mills, minimumScale);
  return { amountMinor: toMinor(mills, scale), scale };
}

export function sumMills(amounts: readonly Mills[]): Mills {
  return amounts.reduce((sum, mills) => sum + mills, 0);
}
