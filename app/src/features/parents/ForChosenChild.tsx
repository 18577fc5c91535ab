import { type ParentLink, parents, type Person } from '@online-classes/contract';
import { Fragment, type ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { useStored } from '../../core/store';
import { Button, Chips, EmptyState, Loaded, Notice } from '../../ui';
import { parentStrings } from './strings';

const CHOSEN_KEY = 'chosenChild';

function NoChildYet({ link }: { link: ParentLink | undefined }) {
  const t = useStrings(parentStrings);
  const format = useFormat();
  const go = useGo();
  const open = () => go.to('Children');
  if (link?.status === 'pending')
    return (
      <EmptyState title={t.statuses.pending} detail={t.pendingDetail(format.when(link.createdAt))}>
        <Button kind="quiet" label={t.yourChildren} onPress={open} />
      </EmptyState>
    );
  return (
    <EmptyState
      title={link ? t.statuses[link.status] : t.noLinks}
      detail={link ? t.askOffice : t.noLinksDetail}
    >
      <Button label={t.linkChild} onPress={open} />
    </EmptyState>
  );
}

/** The child switcher, and under it whatever a screen shows of that child. The choice holds across screens. */
export function ForChosenChild({ children }: { children: (child: Person) => ReactNode }) {
  const t = useStrings(parentStrings);
  const { store } = useAccount();
  const chosenId = useStored(store, CHOSEN_KEY);
  return (
    <Loaded reading={usePages(parents.myLinks, { query: {} })}>
      {(links) => {
        const linked = links.flatMap(({ child }) => child ?? []);
        const pending = links.find(({ status }) => status === 'pending');
        const chosen = linked.find(({ id }) => id === chosenId) ?? linked[0];
        if (!chosen) return <NoChildYet link={pending ?? links.at(-1)} />;
        return (
          <>
            <Chips
              label={t.child}
              choices={Object.fromEntries(linked.map(({ id, name }) => [id, name]))}
              value={chosen.id}
              onChange={(id) => store.set(CHOSEN_KEY, id)}
            />
            {pending && <Notice text={t.anotherPending} />}
            <Fragment key={chosen.id}>{children(chosen)}</Fragment>
          </>
        );
      }}
    </Loaded>
  );
}
