import type { NotificationType } from '@online-classes/contract';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
  course: BookOpen,
  fee: Wallet,
  weekly: CalendarCheck,
  holiday: CalendarCheck,
  batch: Users,
  link: Link,
  link_ended: Unlink,
  deletion: UserX,
  child_result: ClipboardList,
  chat: MessagesSquare,
  announcement: Megaphone,
  reminder: AlarmClock,
  class: Video,
  exam: ClipboardList,
  study: BookOpen,
  assignment: NotebookPen,
  doubt: MessageCircleQuestion,
};
