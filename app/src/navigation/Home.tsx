import { useUser } from '../core/context';
import { StudentHome } from '../features/home/StudentHome';
import { lazyScreen } from './lazyScreen';

const ParentHome = lazyScreen(async () => (await import('../features/home/ParentHome')).ParentHome);
const StaffHome = lazyScreen(async () => (await import('../features/home/StaffHome')).StaffHome);

/** A student's comes with the first download, since it is what most visits open on. */
export function Home() {
  const { role } = useUser();
  return role === 'student' ? <StudentHome /> : role === 'parent' ? <ParentHome /> : <StaffHome />;
}
