import { isTimeZone } from '@bank/domain/calendar/timeZone';
import { isCurrency } from '@bank/domain/money/currencies';
import { getCurrencies, getLocales, getTimeZone } from 'react-native-localize';
import { v7 as createUuid } from 'uuid';
import type { Clock, DeviceInfo, Socket, SocketHandlers } from '../ports';

const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);
  return socket;
}

/** Systems report tags that Intl rejects, such as `en-US@posix`. */
function isValidLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length > 0;
  } catch {
    return false;
  }
}

function readDeviceInfo(name: string): DeviceInfo {
  const timeZone = getTimeZone();
  const tags = getLocales().map((locale) => locale.languageTag);
  return {
    name,
    locale: tags.find(isValidLocale) ?? 'en',
    timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
    currency: getCurrencies().find(isCurrency) ?? null,
  };
}

/** The ports whose libraries serve phones and browsers alike. */
export function createSharedPorts(deviceName: string) {
  return {
    clock: systemClock,
    createId: () => createUuid(),
    openSocket,
    device: readDeviceInfo(deviceName),
  };
}
