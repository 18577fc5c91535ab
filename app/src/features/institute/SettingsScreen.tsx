import { institute, InstituteDetails } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, Card, Loaded, Row, Screen, Text, useFeedback } from '../../ui';
import { CodeField, FormFailure, TextField, useForm } from '../../ui/form';
import { LogoCard } from './LogoCard';
import { useInstitute } from './queries';
import { StateField } from './StateField';
import { instituteStrings } from './strings';

function DetailsForm({ details }: { details: InstituteDetails | null }) {
  const t = useStrings(instituteStrings);
  const common = useStrings(commonStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const form = useForm({
    schema: InstituteDetails,
    initial: details ?? { name: '', address: '', contact: '', stateCode: '', gstin: '' },
    onSubmit: (body) => write(institute.save, { body }).then(() => toast(common.saved)),
  });
  return (
    <Card gap="lg">
      <Text muted>{t.lead}</Text>
      <TextField form={form} name="name" label={t.name} />
      <TextField form={form} name="address" label={t.address} multiline />
      <StateField form={form} name="stateCode" />
      <TextField form={form} name="contact" label={t.contact} />
      <CodeField form={form} name="gstin" label={t.gstin} hint={t.gstinHint} />
      <FormFailure form={form} />
      <Row justify="end">
        <Button label={common.save} onPress={form.submit} />
      </Row>
    </Card>
  );
}

export const SettingsScreen = () => (
  <Screen title={useStrings(instituteStrings).title} width="form">
    <Loaded reading={useInstitute()}>
      {({ details }) => <DetailsForm key={JSON.stringify(details)} details={details} />}
    </Loaded>
    <LogoCard />
  </Screen>
);
