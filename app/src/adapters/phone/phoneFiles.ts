import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { Files, PickedFile } from '../../ports';

/** React Native's `fetch` reads iOS's file: URIs and Android's content: URIs. */
async function readUri(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}

/** Any type may be picked: providers label CSV files inconsistently, and the content decides. */
async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ name, size, uri }] = await pick();
    return { name: name ?? '', sizeBytes: size, readBytes: () => readUri(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function shareBytes(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  await Share.open({
    // Only the plural options take the file name, with its extension, as given on both platforms.
    urls: [`data:${mimeType};base64,${fromByteArray(bytes)}`],
    filenames: [name],
    type: mimeType,
    // On Android the library's file provider serves the internal cache, not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export const phoneFiles: Files = {
  usesShareSheet: true,
  pickFile,
  saveFile: ({ name, mimeType, bytes }) => shareBytes(name, mimeType, new Uint8Array(bytes)),
  printPage: ({ name, html }) =>
    shareBytes(`${name}.html`, 'text/html', new TextEncoder().encode(html)),
};
