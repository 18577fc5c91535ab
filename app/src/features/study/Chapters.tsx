import { type Chapter, isStaff, study } from '@online-classes/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Badge, Button, EmptyState, List, ListRow, Paged, Section, Tile } from '../../ui';
import { ChapterDialog } from './Dialogs';
import { Editable } from './Editable';
import { studyStrings } from './strings';

export function Chapters({ course }: { course: { id: string; title: string } }) {
  const t = useStrings(studyStrings);
  const go = useGo();
  const staff = isStaff(useUser());
  const chapters = usePages(study.chapters, { params: { id: course.id }, query: {} });
  const [dialog, setDialog] = useState<{ chapter?: Chapter }>();

  return (
    <Section
      title={course.title}
      action={staff && <Button kind="quiet" icon={Plus} label={t.newChapter} onPress={() => setDialog({})} />}
    >
      <Paged
        pages={chapters}
        empty={<EmptyState title={t.noChapters} detail={staff ? t.addFirstChapter : t.noChaptersDetail} />}
      >
        {(items) => (
          <List>
            {items.map((chapter, place) => (
              <Editable
                key={chapter.id}
                item={chapter}
                place={place}
                isLast={chapter === items.at(-1)}
                move={study.moveChapter}
                remove={study.removeChapter}
                removeDetail={t.removeChapterDetail}
                onEdit={() => setDialog({ chapter })}
              >
                <ListRow
                  leading={<Tile icon={BookOpen} />}
                  title={chapter.title}
                  caption={t.items(chapter.materialCount)}
                  badge={chapter.newCount > 0 && <Badge tone="brand" label={t.newItems(chapter.newCount)} />}
                  onPress={() => go.to('Chapter', { id: chapter.id })}
                />
              </Editable>
            ))}
          </List>
        )}
      </Paged>
      {dialog && <ChapterDialog courseId={course.id} {...dialog} onClose={() => setDialog(undefined)} />}
    </Section>
  );
}
