import * as z from 'zod';
import { LIMITS } from '../limits';

export function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

function createRateSchema(minimum: number, maximum: number) {
  const message = `Enter a rate from ${minimum} to ${maximum}`;
  return z
    .number(message)
    .min(minimum, message)
    .max(maximum, message)
    .refine((percent) => toBasisPoints(percent) / 100 === percent, 'Use at most 2 decimals');
}

export const annualRateSchema = createRateSchema(0, LIMITS.annualRatePercent);

/** Percent a month. */
export const teachingRateSchema = createRateSchema(0.01, LIMITS.teachingRatePercent);

/** Parses a typed percentage. Returns NaN, which both rate schemas refuse, for any other text. */
export function parseRate(text: string): number {
  const digits = text.trim().replace(/%$/, '').trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

/** `3` gives "3%", and `0.5` gives "0.5%". */
export function formatRate(percent: number): string {
  return `${toBasisPoints(percent) / 100}%`;
}
