import type { ImportOptions } from '@bank/domain/protocol/imports';

export interface OptionsProps {
  options: ImportOptions;
  /** Takes only the options that change. */
  onChange: (changed: ImportOptions) => void;
}
