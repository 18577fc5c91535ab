import { accounts, type Person } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import { Picker } from '../../ui/form';
import { accountStrings } from './strings';

interface Props {
  label: string;
  hint?: string;
  chosen: Person | undefined;
  onChange: (person: Person | undefined) => void;
}

/** For admins: picks one of everyone. */
export function PersonPicker({ chosen, onChange, ...field }: Props) {
  const { roles } = useStrings(accountStrings);
  return (
    <Picker
      {...field}
      options={useSearch(accounts.list, { query: {} })}
      captionOf={({ role, phone, email }) => facts(role && roles[role], phone, email)}
      chosen={chosen ? [chosen] : []}
      onChange={([person]) => onChange(person)}
    />
  );
}
