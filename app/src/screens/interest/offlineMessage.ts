export const INTEREST_OFFLINE_MESSAGE = 'Connect to calculate interest';
