import { type Material, MaterialDetails, study } from '@online-classes/contract';
import { useRef } from 'react';
import { useAccount } from '../../core/context';
import { usePicking } from '../files/usePicking';
import { useUploads } from '../files/useUploads';

const MAX_FILES_AT_ONCE = 100;

const titleFrom = (fileName: string) =>
  (fileName.replace(/\.\w+$/, '').trim() || fileName).slice(
    0,
    MaterialDetails.shape.title.maxLength ?? undefined,
  );

/** Each file becomes an item as soon as it has arrived, so a failure later in the set loses nothing. */
export function useMaterialUploads(chapterId: string) {
  const { write } = useAccount();
  const uploads = useUploads('material');
  const toReplace = useRef<Material>(undefined);
  const save = ({ id, title }: { id: string; title: string }, fileId: string, announce: boolean) =>
    write(study.saveMaterial, { params: { id }, body: { chapterId, title, content: { fileId }, announce } });

  const adding = usePicking({
    purpose: 'material',
    room: MAX_FILES_AT_ONCE,
    onPicked(files) {
      let isFirst = true;
      uploads.add(files, async ({ id, name }) => {
        await save({ id, title: titleFrom(name) }, id, isFirst);
        isFirst = false;
      });
    },
  });
  const replacing = usePicking({
    purpose: 'material',
    room: 1,
    onPicked(files) {
      const material = toReplace.current;
      if (material) uploads.add(files, ({ id }) => save(material, id, true));
    },
  });

  function replace(material: Material) {
    toReplace.current = material;
    return replacing.documents();
  }

  return { uploads, adding, replacing, replace };
}
