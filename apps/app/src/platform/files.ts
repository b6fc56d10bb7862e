import { CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';

function ignoreCancel(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** Null when the person picks nothing. Any kind is offered, since exports often arrive without a type. */
export async function pickFile(): Promise<Blob | null> {
  const [file] = (await pick({ mode: 'import' }).catch(ignoreCancel)) ?? [];
  return file ? (await fetch(file.uri)).blob() : null;
}

/** Lets the person choose where the file goes. */
export async function saveTextFile(fileName: string, mimeType: string, text: string): Promise<void> {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  await saveDocuments({ sourceUris: [`file://${path}`], fileName, mimeType, copy: true })
    .catch(ignoreCancel)
    .finally(() => unlink(path));
}
