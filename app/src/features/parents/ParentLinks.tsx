import { parents } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { EmptyState, Paged } from '../../ui';
import { parentStrings } from './strings';

export function ParentLinks() {
  const t = useStrings(parentStrings);
  const format = useFormat();
  return (
    <Paged
      pages={usePages(parents.myLinks, { query: {} })}
      empty={<EmptyState title={t.noLinks} detail={t.askOffice} />}
    >
      {(links) =>
        links.map(({ id, status, createdAt, child }) => (
          <EmptyState
            key={id}
            title={t.statuses[status]}
            detail={
              child?.name ?? (status === 'pending' ? t.pendingDetail(format.when(createdAt)) : t.askOffice)
            }
          />
        ))
      }
    </Paged>
  );
}
