import type { AuditFacts } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { accountStrings } from '../accounts/strings';
import { entryName, feeStrings } from '../fees/strings';
import { auditStrings } from './strings';

/** Puts an entry's facts into words. */
export function useDescription() {
  const t = useStrings(auditStrings);
  const { roles } = useStrings(accountStrings);
  const { kinds } = useStrings(feeStrings);
  const { money, number } = useFormat();

  return (about: AuditFacts) => {
    switch (about.type) {
      case 'role':
        return t.role[about.event](roles[about.role]);
      case 'account':
        return t.account[about.event];
      case 'enrolment':
        return t.enrolment[about.event](about.title);
      case 'link':
        return t.link[about.event];
      case 'grade':
        if (about.to === null) return t.ungraded(about.title);
        if (about.from === null) return t.graded(about.title, number(about.to));
        return t.regraded(about.title, number(about.from), number(about.to));
      case 'exam':
        return facts(
          t.exam[about.event](about.title),
          about.questions?.length ? t.questions(about.questions.join(', ')) : null,
        );
      case 'class':
        return t.class[about.event](about.title);
      case 'ledger':
        return facts(t.ledger(entryName(kinds, about), money(about.amountMinor)), about.title);
      case 'plan':
        return facts(
          t.invoiced(money(about.amountMinor)),
          about.title,
          about.concessionMinor > 0 && t.ledger(kinds.concession, money(about.concessionMinor)),
        );
      case 'deletion':
        return t.deletion[about.event];
      case 'removal':
        return t.removal[about.what](about.title);
    }
  };
}
