import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@bank/domain/protocol/auth';

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
