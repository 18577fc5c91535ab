import { batches } from '@online-classes/contract';
import { useSearch } from '../../core/queries';
import { type Named, Picker } from '../../ui/form';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  show?: 'active' | 'archived';
  chosen: Named | undefined;
  onChange: (course: Named | undefined) => void;
}

export function CoursePicker({ show, chosen, onChange, ...field }: Props) {
  const { pages, ...search } = useSearch(batches.courses, { query: { show } });
  const data = pages.data?.map(({ id, title }) => ({ id, name: title }));
  return (
    <Picker
      options={{ ...search, pages: { ...pages, data } }}
      chosen={chosen ? [chosen] : []}
      onChange={([course]) => onChange(course)}
      {...field}
    />
  );
}
