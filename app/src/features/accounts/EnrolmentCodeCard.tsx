import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Card, Text } from '../../ui';
import { accountStrings } from './strings';

export const EnrolmentCodeCard = () => (
  <Card tone="accent" centred gap="none" style={{ minWidth: 240 }}>
    <Text variant="label" tone="accent">
      {useStrings(accountStrings).enrolmentCode}
    </Text>
    <Text selectable variant="title" style={{ letterSpacing: 4 }}>
      {useUser().enrolmentCode}
    </Text>
  </Card>
);
