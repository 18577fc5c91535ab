import closeWithGrace from 'close-with-grace';
import { RECORDER_PROGRAMS } from '../adapters/recorder/run';
import { createRecorderService } from '../adapters/recorder/service';
import { RecorderSettings, requirePrograms } from './media';
import { ListenSettings, readSettings } from './settings';
import { listen } from './startup';

const settings = readSettings(ListenSettings.extend(RecorderSettings.shape));
requirePrograms(RECORDER_PROGRAMS);

const http = createRecorderService(settings.RECORDINGS_DIR, settings.JANUS_SECRET);
console.log(`The recorder is listening at ${await listen(http, settings)}`);

closeWithGrace(async ({ err }) => {
  if (err) http.log.error(err);
  await http.close();
});
