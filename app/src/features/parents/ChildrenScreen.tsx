import { EVERYTHING, type ParentLink, parents } from '@online-classes/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  List,
  ListRow,
  Paged,
  Screen,
  Section,
  Tile,
  useFeedback,
} from '../../ui';
import { CodeField, FormFailure, useForm } from '../../ui/form';
import { parentStrings } from './strings';

function LinkRow({ link: { id, status, child, createdAt } }: { link: ParentLink }) {
  const t = useStrings(parentStrings);
  const format = useFormat();
  const { call, refresh } = useAccount();
  const { confirm } = useFeedback();
  const title = child?.name ?? t.statuses[status];

  async function remove() {
    if (!(await confirm({ ...t.removeQuestion, destructive: true }))) return;
    await call(parents.removeLink, { params: { id } });
    await refresh(EVERYTHING);
  }

  return (
    <ListRow
      leading={
        child ? (
          <Avatar name={child.name} />
        ) : (
          <Tile tone="neutral" icon={status === 'pending' ? Hourglass : Unlink} />
        )
      }
      title={title}
      caption={child ? t.statuses.approved : t.askedOn(format.when(createdAt))}
      trailing={<IconButton icon={X} label={t.removeNamed(title)} onPress={remove} />}
    />
  );
}

export function ChildrenScreen() {
  const t = useStrings(parentStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const form = useForm({
    schema: parents.requestLink.body,
    initial: { childCode: '' },
    refusals: { unknown_code: 'childCode', too_many_guesses: 'childCode' },
    async onSubmit(body) {
      await write(parents.requestLink, { body });
      form.fields.reset();
      toast(t.requestSent);
    },
  });

  return (
    <Screen title={t.yourChildren} width="form">
      <Paged pages={usePages(parents.myLinks, { query: {} })} empty={null}>
        {(links) => (
          <List>
            {links.map((link) => (
              <LinkRow key={link.id} link={link} />
            ))}
          </List>
        )}
      </Paged>
      <Section title={t.linkChild}>
        <Card gap="lg">
          <CodeField form={form} name="childCode" label={t.childCode} hint={t.childCodeHint} />
          <FormFailure form={form} />
          <Button label={t.askForLink} onPress={form.submit} />
        </Card>
      </Section>
    </Screen>
  );
}
