import { files, study } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId, unenrol } from '../../../test/factories/batches';
import { aChapter, aMaterial } from '../../../test/factories/study';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();
const titles = async (...reading) => (await itemsOf(...reading)).map(({ title }) => title);

test('an item is New until it is opened, and again once it is replaced but not renamed', async () => {
  const batch = await aBatch(institute);
  const chapter = await aChapter(batch);
  const material = await aMaterial(institute, batch, { chapter });
  const badges = async () => [
    (await itemsOf(batch.student, study.materials, byId(chapter)))[0].isNew,
    (await batch.student.call(study.chapter, byId(chapter))).newCount,
  ];
  expect(await badges()).toEqual([true, 1]);

  await batch.student.call(study.markViewed, byId(material));
  await institute.admin.call(study.saveMaterial, {
    ...byId(material),
    body: { ...material.details, title: 'Renamed' },
  });
  expect(await badges()).toEqual([false, 0]);

  await aMaterial(institute, batch, { id: material.id, chapter });
  expect(await badges()).toEqual([true, 1]);
  await aMaterial(institute, batch, { chapter, announce: false });
  expect(await feedOf(batch.student, 'study')).toEqual(['added', 'updated']);
  await expect(batch.student.call(files.get, byId(material.file))).toBeRefused('no_access');
});

test('chapters and items keep the order that staff give them, and new ones come last', async () => {
  const batch = await aBatch(institute);
  const [chapter, second] = [await aChapter(batch, 'Waves'), await aChapter(batch, 'Optics')];
  await batch.teacher.call(study.moveChapter, { ...byId(second), body: { to: 0 } });
  await aChapter(batch, 'Atoms');
  expect(await titles(batch.student, study.chapters, { params: { id: batch.courseId } })).toEqual([
    'Optics',
    'Waves',
    'Atoms',
  ]);

  const first = await aMaterial(institute, batch, { chapter, title: 'A' });
  for (const title of ['B', 'C']) await aMaterial(institute, batch, { chapter, title });
  await batch.teacher.call(study.moveMaterial, { ...byId(first), body: { to: 1 } });
  expect(await titles(batch.student, study.materials, byId(chapter))).toEqual(['B', 'A', 'C']);
});

test('search finds one’s own courses’ material, in any letter case or script', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  for (const title of ['Lens formula', 'प्रकाश 100%']) await aMaterial(institute, batch, { title });
  await aMaterial(institute, other, { title: 'Lens maker' });
  const found = (search) => titles(batch.student, study.latest, { query: { search } });
  expect([await found('LENS'), await found('प्रकाश'), await found('%')]).toEqual([
    ['Lens formula'],
    ['प्रकाश 100%'],
    ['प्रकाश 100%'],
  ]);
});

test('a link is a web address, with or without its scheme', async () => {
  const batch = await aBatch(institute);
  await aMaterial(institute, batch, { content: { url: ' youtu.be/abc ' } });
  expect(await itemsOf(batch.student, study.latest)).toMatchObject([
    { url: 'https://youtu.be/abc', file: null },
  ]);
  for (const url of ['javascript:alert(1)', 'my notes'])
    await expect(aMaterial(institute, batch, { content: { url } })).toBeRefused('invalid_input');
});

test('a file is out of reach once its student has left or its chapter is removed', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const [leaver, stayer] = batch.students;
  const { file, details } = await aMaterial(institute, batch);
  await unenrol(institute, batch, leaver);
  await expect(leaver.call(files.get, byId(file))).toBeRefused('no_access');
  expect((await stayer.call(files.get, byId(file))).id).toBe(file.id);
  await batch.teacher.call(study.removeChapter, { params: { id: details.chapterId } });
  await expect(stayer.call(files.get, byId(file))).toBeRefused('no_access');
});

test('another course’s teacher can take over neither a chapter, an item nor its file', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  const { id, details } = await aMaterial(institute, batch);
  await expect(aMaterial(institute, other, { id })).toBeRefused('no_access');
  await expect(aMaterial(institute, other, { content: details.content })).toBeRefused('file_not_uploaded');
  const theirs = { params: { id: details.chapterId }, body: { courseId: other.courseId, title: 'Mine' } };
  await expect(other.teacher.call(study.saveChapter, theirs)).toBeRefused('no_access');
});

test('a course’s material is copied to the next year once, and outlives the original', async () => {
  const batch = await aBatch(institute, { students: 0 });
  const [next, material] = [await aBatch(institute), await aMaterial(institute, batch)];
  const copy = () =>
    institute.admin.call(study.copyCourse, {
      params: { id: next.courseId },
      body: { fromCourseId: batch.courseId },
    });
  expect([await copy(), await copy()]).toEqual([{ copied: 1 }, { copied: 0 }]);
  await batch.teacher.call(study.removeMaterial, byId(material));
  expect(await itemsOf(next.student, study.latest)).toMatchObject([
    { title: 'Notes', file: { id: material.file.id } },
  ]);
});
