import { JobForm } from './JobForm';

export function AddJobScreen() {
  return <JobForm />;
}
