import { useState } from 'react';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { JobForm } from './JobForm';

export function EditJobScreen({ route }: ScreenProps<'EditJob'>) {
  const [initialJob] = useState(useBank().jobs.getLive(route.params.jobId));
  if (initialJob === undefined) {
    return <NotFoundScreen message="This job is no longer in your bank." />;
  }
  return <JobForm initialJob={initialJob} />;
}
