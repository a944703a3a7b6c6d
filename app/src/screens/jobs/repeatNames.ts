import type { Job } from '@bank/domain/jobs/job';

export const REPEAT_NAMES: Record<Job['repeat'], string> = {
  WEEKLY: 'Every week',
  ONCE: 'Just once',
};
