import { isStaff, type study } from '@online-classes/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, ButtonsFill, IconButton, Row, space, useFeedback, useWide } from '../../ui';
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

/** Staff's options unfold under the row and stay, so that it can be moved several places. Students get the row alone. */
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
  const [open, setOpen] = useState(false);
  if (!isStaff(useUser())) return children;

  const moveTo = (to: number) => write(move, { params: { id }, body: { to } });
  async function askAndRemove() {
    const question = { title: t.removeQuestion(title), detail: removeDetail, action: common.remove };
    if (await confirm({ ...question, destructive: true })) await write(remove, { params: { id } });
  }

  const actions = [
    { icon: ArrowUp, label: t.moveUp, disabled: place === 0, onPress: () => moveTo(place - 1) },
    { icon: ArrowDown, label: t.moveDown, disabled: isLast, onPress: () => moveTo(place + 1) },
    { icon: Pencil, label: common.edit, onPress: onEdit },
    ...(onReplace ? [{ icon: FileUp, label: t.replace, onPress: onReplace }] : []),
    { icon: Trash, label: common.remove, kind: 'danger' as const, onPress: askAndRemove },
  ];

  return (
    <>
      <Row gap="none" style={{ paddingRight: space.xs }}>
        <View style={{ flex: 1 }}>{children}</View>
        <IconButton
          icon={EllipsisVertical}
          kind={open ? 'secondary' : 'plain'}
          label={t.options(title)}
          expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Row wrap justify="end" gap="sm" padding="md" style={{ paddingTop: 0 }}>
          <ButtonsFill value={!wide}>
            {actions.map((action) => (
              <Button
                key={action.label}
                kind="secondary"
                spokenLabel={`${action.label}: ${title}`}
                {...action}
              />
            ))}
          </ButtonsFill>
        </Row>
      )}
    </>
  );
}
