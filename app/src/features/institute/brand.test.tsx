import { randomUUID } from 'node:crypto';
import { institute } from '@online-classes/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { aPhone, aUser } from '../../../test/phone';

test('a wide logo keeps its shape at the full height', async () => {
  const { server, signIn } = aPhone(aUser('student'));
  const logo = {
    ...{ id: randomUUID(), name: 'logo.png', kind: 'image', type: 'image/png', size: 900 },
    ...{ width: 600, height: 200, url: '/logo', thumbnailUrl: null, expiresAt: '2099-01-01T00:00:00.000Z' },
  };
  server.on(institute.get, () => ({ details: null, logo }));
  await signIn();

  const images = () => screen.container.queryAll(({ type }) => type === 'Image');
  await waitFor(() => expect(images()[0]).toHaveStyle({ width: 120, height: 40 }));
});
