import { v4 as newId } from 'uuid';
import { useAccount } from '../../core/context';
import type { DocumentType } from '../../fileCapabilities';
import { uploadFile } from './upload';

/** Picks one file and uploads it for the server to read. It gives nothing when the user cancels. */
export function useImportPicker(types: DocumentType[]) {
  const account = useAccount();
  return async () => {
    const [file] = await account.capabilities.pickers.documents(types, 1);
    return file && uploadFile(account, 'import', { ...file, id: newId() });
  };
}
