import { ChapterDetails, type Material, MaterialDetails, study, WebAddress } from '@online-classes/contract';
import * as z from 'zod';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import { FormDialog, TextField, useForm, useIdOf } from '../../ui/form';
import { studyStrings } from './strings';

interface ChapterProps {
  courseId: string;
  chapter?: { id: string; title: string };
  onClose: () => void;
}

/** A new chapter opens at once, since uploading to it comes next. */
export function ChapterDialog({ courseId, chapter, onClose }: ChapterProps) {
  const t = useStrings(studyStrings);
  const go = useGo();
  const { write } = useAccount();
  const id = useIdOf(chapter);
  const form = useForm({
    schema: ChapterDetails,
    initial: { courseId, title: chapter?.title ?? '' },
    refusals: { name_taken: 'title' },
    async onSubmit(body) {
      await write(study.saveChapter, { params: { id }, body });
      onClose();
      if (!chapter) go.to('Chapter', { id });
    },
  });
  return (
    <FormDialog title={chapter ? t.renameChapter : t.newChapter} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t.itemTitle} autoFocus />
    </FormDialog>
  );
}

interface MaterialProps {
  chapterId: string;
  /** Without one, the dialog adds a link. */
  material?: Material;
  onClose: () => void;
}

export function MaterialDialog({ chapterId, material, onClose }: MaterialProps) {
  const t = useStrings(studyStrings);
  const { write } = useAccount();
  const id = useIdOf(material);
  const file = material?.file;
  const form = useForm({
    schema: z.object({ title: MaterialDetails.shape.title, url: file ? z.string() : WebAddress }),
    initial: { title: material?.title ?? '', url: material?.url ?? '' },
    async onSubmit({ title, url }) {
      const content = file ? { fileId: file.id } : { url };
      await write(study.saveMaterial, { params: { id }, body: { chapterId, title, content } });
      onClose();
    },
  });
  return (
    <FormDialog title={material ? t.editItem : t.addLink} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t.itemTitle} autoFocus />
      {!file && (
        <TextField
          form={form}
          name="url"
          label={t.address}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormDialog>
  );
}
