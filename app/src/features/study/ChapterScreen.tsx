import { type Chapter, isStaff, type Material, study } from '@online-classes/contract';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { type Pages, usePages, useRead } from '../../core/queries';
import { Button, Card, EmptyState, List, LoadedScreen, Paged, Screen, Text } from '../../ui';
import { PickingProblems } from '../files/AddFiles';
import { UploadRows } from '../files/UploadRows';
import { MaterialDialog } from './Dialogs';
import { Editable } from './Editable';
import { MaterialRow } from './MaterialRow';
import { studyStrings } from './strings';
import { useMaterialUploads } from './useMaterialUploads';

function ChapterPage({ chapter, materials }: { chapter: Chapter; materials: Pages<Material> }) {
  const t = useStrings(studyStrings);
  const staff = isStaff(useUser());
  const { uploads, adding, replacing, replace } = useMaterialUploads(chapter.id);
  const [dialog, setDialog] = useState<{ material?: Material }>();

  const actions = staff && (
    <>
      <Button kind="secondary" label={t.addLink} onPress={() => setDialog({})} />
      <Button icon={Upload} label={t.upload} onPress={adding.documents} />
    </>
  );

  return (
    <Screen title={chapter.title} subtitle={chapter.courseTitle} actions={actions}>
      <PickingProblems picking={adding} />
      <PickingProblems picking={replacing} />
      {uploads.unfinished.length > 0 && (
        <Card>
          <UploadRows uploads={uploads} />
        </Card>
      )}
      <Paged
        pages={materials}
        empty={<EmptyState title={t.noChapters} detail={staff ? t.uploadHint : t.noChaptersDetail} />}
      >
        {(items) => (
          <>
            <List>
              {items.map((material, place) => (
                <Editable
                  key={material.id}
                  item={material}
                  place={place}
                  isLast={material === items.at(-1)}
                  move={study.moveMaterial}
                  remove={study.removeMaterial}
                  removeDetail={t.removeItemDetail}
                  onEdit={() => setDialog({ material })}
                  onReplace={material.file ? () => replace(material) : undefined}
                >
                  <MaterialRow material={material} inChapter />
                </Editable>
              ))}
            </List>
            {staff && <Text variant="caption">{t.uploadHint}</Text>}
          </>
        )}
      </Paged>
      {dialog && <MaterialDialog chapterId={chapter.id} {...dialog} onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

export function ChapterScreen({ id }: { id: string }) {
  const t = useStrings(studyStrings);
  const materials = usePages(study.materials, { params: { id }, query: {} });
  return (
    <LoadedScreen title={t.chapter} reading={useRead(study.chapter, { params: { id } })}>
      {(chapter) => <ChapterPage chapter={chapter} materials={materials} />}
    </LoadedScreen>
  );
}
