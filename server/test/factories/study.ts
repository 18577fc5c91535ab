import { randomUUID } from 'node:crypto';
import { study } from '@online-classes/contract';
import { A_PDF, aFile } from './files';

export async function aChapter({ teacher, courseId }, title = `Chapter ${randomUUID()}`) {
  const [id, details] = [randomUUID(), { courseId, title }];
  await teacher.call(study.saveChapter, { params: { id }, body: details });
  return { id, details };
}

/** A PDF, unless other `bytes` are given. With an `id`, it replaces that item's file. */
export async function aMaterial(
  institute,
  batch,
  { id = randomUUID(), chapter, bytes = A_PDF, ...given } = {},
) {
  const file = await aFile(institute, batch.teacher, 'material', { bytes });
  const chapterId = (chapter ?? (await aChapter(batch))).id;
  const details = { chapterId, title: 'Notes', content: { fileId: file.id }, ...given };
  await batch.teacher.call(study.saveMaterial, { params: { id }, body: details });
  return { id, file, details };
}
