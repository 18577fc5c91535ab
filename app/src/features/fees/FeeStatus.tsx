import Wallet from 'lucide-react-native/icons/wallet';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { List, ListRow, Tile } from '../../ui';
import { useFeeAccount } from './queries';
import { feeStrings } from './strings';

/** A student's fees in one line, for their Home and their parent's. */
export function FeeStatus({ studentId }: { studentId: string }) {
  const t = useStrings(feeStrings);
  const format = useFormat();
  const go = useGo();
  const account = useFeeAccount(studentId).data;
  if (!account?.invoices) return null;

  const { next, overdueMinor } = account;
  const title =
    overdueMinor > 0
      ? t.feeOverdue(format.money(overdueMinor))
      : next
        ? t.feeDue(format.money(next.balanceMinor))
        : t.allPaid;
  return (
    <List>
      <ListRow
        leading={<Tile icon={Wallet} tone={overdueMinor > 0 ? 'danger' : next ? 'brand' : 'success'} />}
        title={title}
        caption={next ? t.dueBy(format.date(next.dueOn)) : undefined}
        onPress={() => go.to('StudentFees', { id: studentId })}
      />
    </List>
  );
}
