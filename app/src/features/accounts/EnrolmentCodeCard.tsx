import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Card, Text } from '../../ui';
import { accountStrings } from './strings';

export const CodeCard = ({ label, code }: { label: string; code: string }) => (
  <Card tone="accent" centred gap="none" style={{ minWidth: 240 }}>
    <Text variant="label" tone="accent">
      {label}
    </Text>
    <Text selectable variant="title" style={{ letterSpacing: 4 }}>
      {code}
    </Text>
  </Card>
);

export const EnrolmentCodeCard = () => (
  <CodeCard label={useStrings(accountStrings).enrolmentCode} code={useUser().enrolmentCode} />
);
