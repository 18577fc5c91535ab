import { roster } from '@online-classes/contract';
import { press, sees, tap } from '../../../test/acting';
import { aLocalPhoto } from '../../../test/files';
import { aPhone, aUser } from '../../../test/phone';

test('the preview gives each row’s amounts, and refused rows stay in view after the import', async () => {
  const { server, capabilities, signIn } = aPhone(aUser('admin'));
  capabilities.pickers.documents.mockResolvedValue([aLocalPhoto({ name: 'list.csv', type: 'text/csv' })]);
  server.on(roster.preview, () => ({
    ...{ created: 1, changed: 0, unchanged: 0, refused: 1, newParents: 0, slips: 0 },
    ...{ newBatches: [], ignoredColumns: [] },
    rows: [{ sheet: '', row: 2, name: 'Asha', changes: ['fees'], opening: 500_000, concession: 200_000 }],
    problems: [{ sheet: '', row: 3, code: 'phone_invalid', value: '98765' }],
  }));
  server.on(roster.importPart, () => ({ done: 1, total: 1 }));
  await signIn();
  await tap('tab', 'Enrolment');
  await press('Import');
  await press('Choose a file');
  await sees('Row 2 · Paid ₹5,000 · Concession ₹2,000');

  await press('Import 1 row');
  await sees(/1 row was left out/);
  await sees(/“98765” is not a 10-digit/);
});
