import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import { AppError } from '../../api/errors';
import type { PickedFile } from '../types';

const MAX_FILE_BYTES = 5_000_000;

export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [file] = await pick();
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      throw new AppError(
        'body_too_large',
        `The file has ${file.size} bytes; the limit is ${MAX_FILE_BYTES}.`,
      );
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new AppError('file_unreadable', copy.copyError);
    }
    const path = decodeURIComponent(copy.localUri.replace('file://', ''));
    return { name: file.name ?? '', base64: await readFile(path, 'base64').finally(() => unlink(path)) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
