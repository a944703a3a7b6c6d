import type { Files, PickedFile } from '../../src/ports';

/** The picker returns `nextPick`. Saved files and printed pages are recorded. */
export function createMemoryFiles() {
  const files = {
    usesShareSheet: true,
    nextPick: null as PickedFile | null,
    savedFiles: [] as Parameters<Files['saveFile']>[0][],
    printedPages: [] as Parameters<Files['printPage']>[0][],
    pickFile: async (): Promise<PickedFile | null> => files.nextPick,
    async saveFile(file: Parameters<Files['saveFile']>[0]) {
      files.savedFiles.push(file);
    },
    async printPage(page: Parameters<Files['printPage']>[0]) {
      files.printedPages.push(page);
    },
  };
  return files;
}
