import { isStaff, type study } from '@online-classes/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { IconButton, Row, space, useFeedback, useWide } from '../../ui';
import { studyStrings } from './strings';

interface Props {
  item: { id: string; title: string };
  place: number;
  isLast: boolean;
  move: typeof study.moveChapter | typeof study.moveMaterial;
  remove: typeof study.removeChapter | typeof study.removeMaterial;
  removeDetail: string;
  onEdit: () => void;
  onReplace?: () => unknown;
  children: ReactNode;
}

/** Gives staff the buttons that reorder, edit and remove a row. Students get the row alone. */
export function Editable({
  item: { id, title },
  place,
  isLast,
  move,
  remove,
  removeDetail,
  onEdit,
  onReplace,
  children,
}: Props) {
  const t = useStrings(studyStrings);
  const common = useStrings(commonStrings);
  const wide = useWide();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  if (!isStaff(useUser())) return children;

  const moveTo = (to: number) => write(move, { params: { id }, body: { to } });
  async function askAndRemove() {
    const question = { title: t.removeQuestion(title), detail: removeDetail, action: common.remove };
    if (await confirm({ ...question, destructive: true })) await write(remove, { params: { id } });
  }

  return (
    <View style={wide && { flexDirection: 'row' }}>
      <View style={wide && { flex: 1 }}>{children}</View>
      <Row justify="end" gap="none" style={{ paddingRight: space.md }}>
        {onReplace && <IconButton icon={FileUp} label={t.replace(title)} onPress={onReplace} />}
        <IconButton
          icon={ArrowUp}
          label={t.moveUp(title)}
          disabled={place === 0}
          onPress={() => moveTo(place - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t.moveDown(title)}
          disabled={isLast}
          onPress={() => moveTo(place + 1)}
        />
        <IconButton icon={Pencil} label={t.edit(title)} onPress={onEdit} />
        <IconButton icon={Trash} label={t.remove(title)} onPress={askAndRemove} />
      </Row>
    </View>
  );
}
