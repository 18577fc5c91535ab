import { buffer } from 'node:stream/consumers';
import type { Caller } from '../../core/context';
import { found } from '../../core/route';
import { storedFiles } from './attachments';
import { contentKey } from './keys';

/** A file that the caller uploaded in order to have it read. It is never attached, so the sweep removes it. */
export async function readImport({ db, user, services }: Caller, fileId: string) {
  const { name, folder } = await found(
    storedFiles(db)
      .where('files.id', '=', fileId)
      .where('ownerId', '=', user.id)
      .where('purpose', '=', 'import')
      .executeTakeFirst(),
  );
  return { name, bytes: await buffer(await services.files.read(contentKey(folder))) };
}
