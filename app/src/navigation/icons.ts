import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import type { SectionName } from '../core/routes';

export const SECTION_ICONS: Record<SectionName, LucideIcon> = {
  Home: House,
  Classes: Video,
  Study: BookOpen,
  Exams: ClipboardList,
  Assignments: NotebookPen,
  Doubts: MessageCircleQuestion,
  Batches: Users,
  Enrolment: UserPlus,
  Announcements: Megaphone,
  Chats: MessagesSquare,
  Teachers: GraduationCap,
  ParentLinks: Link,
  Roles: ShieldCheck,
  Fees: Wallet,
  Settings,
  Deletions: UserX,
  Audit: ScrollText,
  Status: Activity,
  More: Ellipsis,
};
