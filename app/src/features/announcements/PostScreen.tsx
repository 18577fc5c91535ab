import { type Announcement, AnnouncementDetails, announcements, batches } from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { usePages, useRead, useSearch } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Screen, Stack } from '../../ui';
import {
  ChipsField,
  type Draft,
  DraftKeeper,
  type Form,
  FormFailure,
  type Named,
  Picker,
  TextField,
  Tick,
  useField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { useNoBatchAdvice, useOnlyChoice } from '../batches/BatchPicker';
import { batchStrings } from '../batches/strings';
import { useTypeNames } from './AnnouncementRow';
import { announcementStrings } from './strings';

const ALL_BATCHES = { query: { limit: 200 } };

function AudienceField({ form, postedTo }: { form: Form<AnnouncementDetails>; postedTo: Named[] }) {
  const t = useStrings(announcementStrings);
  const { value, change, error } = useField<AnnouncementDetails, string[]>({ form, name: 'batchIds' });
  const { data: all = [], hasNextPage } = usePages(batches.list, ALL_BATCHES);
  const options = useSearch(batches.list, ALL_BATCHES);
  const known = uniqBy([...all, ...(options.pages.data ?? []), ...postedTo], ({ id }) => id);
  useOnlyChoice(value.length === 0 ? all : [], (id) => change([id]));
  const toAll = all.every(({ id }) => value.includes(id));
  return (
    <Stack gap="none">
      <Picker
        multiple
        label={useStrings(batchStrings).batches}
        hint={t.audienceHint}
        error={error}
        options={options}
        whenEmpty={useNoBatchAdvice()}
        captionOf={({ course }) => course.title}
        chosen={value.map((id) => known.find((batch) => batch.id === id) ?? { id, name: '…' })}
        onChange={(chosen) => change(chosen.map(({ id }) => id))}
      />
      {all.length > 1 && !hasNextPage && (
        <Tick
          role="checkbox"
          label={t.allBatches}
          checked={toAll}
          onPress={() => change(toAll ? [] : all.map(({ id }) => id))}
        />
      )}
    </Stack>
  );
}

function PostForm({ posted, draft }: { posted?: Announcement; draft: Draft<AnnouncementDetails> }) {
  const t = useStrings(announcementStrings);
  const { save } = useStrings(commonStrings);
  const go = useGo();
  const { write } = useAccount();
  const id = useIdOf(posted);
  const { type = 'update', title = '', body = '', batches: postedTo = [] } = posted ?? {};

  const form = useForm({
    schema: AnnouncementDetails,
    initial: draft.restored ?? { batchIds: postedTo.map((batch) => batch.id), type, title, body },
    submitsOnEnter: false,
    refusals: { batch_archived: 'batchIds' },
    async onSubmit(details) {
      await write(announcements.save, { params: { id }, body: details });
      draft.forget();
      go.instead('Announcement', { id });
    },
  });

  return (
    <Screen
      title={posted ? t.edit : t.post}
      width="form"
      footer={<Button label={posted ? save : t.send} onPress={form.submit} />}
    >
      <DraftKeeper form={form} draft={draft} worthKeeping={(values) => values.title + values.body !== ''} />
      <FormFailure form={form} />
      <Card gap="lg">
        <AudienceField form={form} postedTo={postedTo} />
        <ChipsField form={form} name="type" label={t.type} choices={useTypeNames()} />
        <TextField form={form} name="title" label={t.headline} />
        <TextField form={form} name="body" label={t.body} hint={posted && t.correctionHint} multiline />
      </Card>
    </Screen>
  );
}

const Post = ({ posted }: { posted?: Announcement }) => (
  <WithDraft<AnnouncementDetails> name={`announcement/${posted?.id ?? 'new'}`}>
    {(draft) => <PostForm posted={posted} draft={draft} />}
  </WithDraft>
);

export const NewAnnouncementScreen = () => <Post />;

export const EditAnnouncementScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(announcementStrings).edit}
    reading={useRead(announcements.get, { params: { id } })}
  >
    {(posted) => <Post posted={posted} />}
  </LoadedScreen>
);
