import type { NotificationType } from '@online-classes/contract';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';

export const NOTIFICATION_ICONS: Record<NotificationType, LucideIcon> = {
  course: BookOpen,
  fee: Wallet,
  class: Video,
  exam: ClipboardList,
  study: BookOpen,
  assignment: NotebookPen,
  doubt: MessageCircleQuestion,
};
