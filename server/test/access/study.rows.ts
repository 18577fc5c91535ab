import { study } from '@online-classes/contract';
import { aChapter, aMaterial } from '../factories/study';
import { BATCH, OWN_STAFF, STUDENTS_AND_STAFF } from './callers';

const about = (make, rest) => async (institute, batch) => {
  const { id, details } = await make(institute, batch);
  return { params: { id }, ...(rest ?? { body: details }) };
};
const chapter = (_, batch) => aChapter(batch);
const MOVE = { body: { to: 0 } };

export const rows = [
  [study.courses, STUDENTS_AND_STAFF],
  [study.chapters, BATCH, (_, batch) => ({ params: { id: batch.courseId } })],
  [study.chapter, BATCH, about(chapter, {})],
  [study.saveChapter, OWN_STAFF, about(chapter)],
  [study.moveChapter, OWN_STAFF, about(chapter, MOVE)],
  [study.removeChapter, OWN_STAFF, about(chapter, {})],
  [study.materials, BATCH, about(chapter, {})],
  [study.latest, STUDENTS_AND_STAFF],
  [study.saveMaterial, OWN_STAFF, about(aMaterial)],
  [study.moveMaterial, OWN_STAFF, about(aMaterial, MOVE)],
  [study.removeMaterial, OWN_STAFF, about(aMaterial, {})],
  [study.markViewed, ['ownStudent'], about(aMaterial, {})],
];
