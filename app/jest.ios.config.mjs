import { createPhoneJestConfig } from './test/createPhoneJestConfig.mjs';

export default createPhoneJestConfig('ios');
