import type { Client } from '../session/createClient';
import { useClient } from './StateProvider';

export function useEdits(): Pick<Client['bank'], 'submitEdit' | 'checkEdit'> {
  return useClient().bank;
}
