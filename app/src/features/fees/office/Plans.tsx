import { type FeePlan, fees } from '@online-classes/contract';
import { sumBy } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { usePages } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import {
  Badge,
  Button,
  Card,
  Chips,
  EmptyState,
  Fact,
  Heading,
  IconButton,
  Notice,
  Paged,
  Row,
  Stack,
  Text,
  useFeedback,
} from '../../../ui';
import { batchStrings } from '../../batches/strings';
import { useInstitute } from '../../institute/queries';
import { instituteStrings } from '../../institute/strings';
import { PlanDialog } from './PlanDialogs';
import { GivePlanDialog, WithdrawPlanDialog } from './RecipientDialogs';
import { officeStrings } from './strings';

function PlanCard({ plan }: { plan: FeePlan }) {
  const t = useStrings(officeStrings);
  const { editNamed } = useStrings(batchStrings);
  const { money, date } = useFormat();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const [dialog, setDialog] = useState<'edit' | 'give' | 'withdraw'>();
  const close = () => setDialog(undefined);

  async function detach(batch: FeePlan['batches'][number]) {
    if (await confirm(t.detachQuestion(batch.name)))
      await write(fees.detachPlan, { params: { id: plan.id, batchId: batch.id } });
  }

  return (
    <Card>
      <Row>
        <Stack grow gap="none">
          <Heading>{plan.name}</Heading>
          <Text muted>
            {facts(
              money(sumBy(plan.instalments, ({ amountMinor }) => amountMinor)),
              t.invoiced(plan.studentCount),
            )}
          </Text>
        </Stack>
        <IconButton icon={Pencil} label={editNamed(plan.name)} onPress={() => setDialog('edit')} />
      </Row>
      <Row wrap gap="xs">
        {plan.instalments.map(({ amountMinor, dueOn }, index) => (
          <Badge key={index} tone="accent" label={facts(money(amountMinor), date(dueOn))} />
        ))}
      </Row>
      <Row wrap>
        {!plan.archived && (
          <Button
            kind="secondary"
            label={t.give}
            spokenLabel={t.giveNamed(plan.name)}
            onPress={() => setDialog('give')}
          />
        )}
        {plan.studentCount > 0 && (
          <Button
            kind="quiet"
            label={t.withdraw}
            spokenLabel={t.withdrawNamed(plan.name)}
            onPress={() => setDialog('withdraw')}
          />
        )}
        {plan.batches.map((batch) => (
          <Row key={batch.id} gap="none">
            <Fact icon={Users} text={batch.name} />
            <IconButton icon={X} label={t.detach(batch.name)} onPress={() => detach(batch)} />
          </Row>
        ))}
      </Row>
      {dialog === 'edit' && <PlanDialog plan={plan} onClose={close} />}
      {dialog === 'give' && <GivePlanDialog plan={plan} onClose={close} />}
      {dialog === 'withdraw' && <WithdrawPlanDialog plan={plan} onClose={close} />}
    </Card>
  );
}

export function Plans() {
  const t = useStrings(officeStrings);
  const { shown } = useStrings(batchStrings);
  const settings = useStrings(instituteStrings);
  const go = useGo();
  const [show, setShow] = useState<keyof typeof shown>('active');
  return (
    <>
      {useInstitute().data?.details === null && (
        <Notice tone="warning" text={t.needsSettings}>
          <Button kind="plain" label={settings.title} onPress={() => go.section('Settings')} />
        </Notice>
      )}
      <Chips label={t.views.plans} choices={shown} value={show} onChange={setShow} />
      <Paged
        pages={usePages(fees.plans, { query: { show } })}
        empty={<EmptyState title={t.noPlans} detail={t.noPlansDetail} />}
      >
        {(plans) => plans.map((plan) => <PlanCard key={plan.id} plan={plan} />)}
      </Paged>
    </>
  );
}
