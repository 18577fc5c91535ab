import type { Alert, AlertSubject } from '../../capabilities';
import { describe, type Format, type Wording } from './describe';

/** A reminder has the same key whether it comes from the server or from the phone's own alarm. */
const keyOf = ({ id, content }: AlertSubject) =>
  content.type === 'reminder' ? [content.classId, content.at, content.minutes].join('/') : String(id);

export function alertOf(subject: AlertSubject, wording: Wording, format: Format): Alert {
  const { tag, text } = describe(subject.content, wording, format);
  return { key: keyOf(subject), title: tag, body: text, channelName: wording.channelName, subject };
}
