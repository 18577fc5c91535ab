import { startInstitute, testClock } from './institute';
import createTemplate from './templateDatabase';
import { demoTour } from './tour';

// A process of its own, for the tests that run under React Native's globals, where the server cannot.
const dropTemplate = await createTemplate();
const institute = await startInstitute({ clock: testClock(Date) });
await dropTemplate();
process.on('disconnect', () => void institute.stop());
process.send({ url: institute.url, tour: await demoTour(institute) });
