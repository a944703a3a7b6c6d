import type { Clock, DeviceInfo, Ports } from '../ports';
import { useClient } from './StateProvider';

export function usePorts(): Ports {
  return useClient().ports;
}

export function useDevice(): DeviceInfo {
  return usePorts().device;
}

export function useClock(): Clock {
  return usePorts().clock;
}

export function useCreateId(): () => string {
  return usePorts().createId;
}

/** Returns a function that estimates the server's time. */
export function useGetNowMs(): () => number {
  return useClient().bank.getNowMs;
}
