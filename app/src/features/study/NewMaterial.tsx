import { study } from '@online-classes/contract';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import { List, Section } from '../../ui';
import { MaterialRow } from './MaterialRow';
import { studyStrings } from './strings';

/** For a student's Home: those of the latest items that they have not opened. */
export function NewMaterial() {
  const t = useStrings(studyStrings);
  const latest = usePages(study.latest, { query: { limit: 4 } }, { enabled: useUser().role === 'student' });
  const unopened = latest.data?.filter(({ isNew }) => isNew) ?? [];
  if (unopened.length === 0) return null;
  return (
    <Section title={t.newMaterial}>
      <List>
        {unopened.map((material) => (
          <MaterialRow key={material.id} material={material} />
        ))}
      </List>
    </Section>
  );
}
