import { DAY, timetable } from '@online-classes/contract';
import { Dimensions } from 'react-native';
import { press, sees, tap } from '../../../test/acting';
import { aPhone } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

test.each([
  ['today on a phone', 360, '14 Jan 2027 – 20 Jan 2027'],
  ['Monday on a laptop', 1280, '11 Jan 2027 – 17 Jan 2027'],
])('the Timetable opens at %s', async (_, width, days) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  const { server, signIn } = aPhone();
  // The server's clock starts on Monday the 11th.
  jest.advanceTimersByTime(3 * DAY);
  server.on(timetable.week, () => page());
  await signIn();
  await tap('tab', 'Classes');
  await press('Timetable');
  await sees(days);
});
