import type { FileKind } from '@online-classes/contract';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';

export const KIND_ICONS: Record<FileKind, LucideIcon> = {
  image: ImageIcon,
  pdf: FileText,
  video: Play,
  document: FileText,
};
