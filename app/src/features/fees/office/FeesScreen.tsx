import { fees } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { useSearch } from '../../../core/queries';
import {
  Button,
  Chips,
  Divider,
  EmptyLine,
  FilterBar,
  Paged,
  Screen,
  SearchInput,
  useWide,
} from '../../../ui';
import { BatchFilter } from '../../batches/BatchFilter';
import { InvoiceTable } from '../InvoiceTable';
import { feeStrings } from '../strings';
import { PlanDialog } from './PlanDialogs';
import { Plans } from './Plans';
import { Collections, Dues } from './Reports';
import { officeStrings } from './strings';

function Invoices() {
  const t = useStrings(officeStrings);
  const [show, setShow] = useState<keyof typeof t.filters>('unpaid');
  const [batchId, setBatchId] = useState<string>();
  const { pages, setSearch } = useSearch(fees.invoices, { query: { show, batchId } });
  return (
    <>
      <SearchInput label={t.search} onSearch={setSearch} />
      <FilterBar picker={<BatchFilter compact onChange={setBatchId} />}>
        <Chips label={t.views.invoices} choices={t.filters} value={show} onChange={setShow} />
      </FilterBar>
      <Paged pages={pages} empty={<EmptyLine text={t.noInvoices} />}>
        {(invoices) => <InvoiceTable invoices={invoices} withStudents />}
      </Paged>
    </>
  );
}

const VIEWS = { invoices: Invoices, dues: Dues, collections: Collections, plans: Plans };

export function FeesScreen() {
  const t = useStrings(officeStrings);
  const [view, setView] = useState<keyof typeof VIEWS>('invoices');
  const [planning, setPlanning] = useState(false);
  const wide = useWide();
  const Content = VIEWS[view];

  function newPlan() {
    setView('plans');
    setPlanning(true);
  }

  return (
    <Screen
      title={useStrings(feeStrings).title}
      actions={<Button icon={Plus} label={t.newPlan} onPress={newPlan} />}
    >
      <FilterBar>
        <Chips label={t.show} choices={t.views} value={view} onChange={setView} />
      </FilterBar>
      {wide && <Divider />}
      <Content />
      {planning && <PlanDialog onClose={() => setPlanning(false)} />}
    </Screen>
  );
}
