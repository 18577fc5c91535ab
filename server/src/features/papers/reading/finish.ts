import {
  isBlank,
  keysOf,
  letterOf,
  MAX_LABEL_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_OPTIONS,
  MAX_PICTURES,
  MAX_TEXT_LENGTH,
  MIN_OPTIONS,
  type PaperWarning,
  parseNumber,
  Question,
} from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import type { ReadQuestion } from '../../../core/paperWorker';
import { type Draft, HEADING_MARK, LOSS_MARKS, PICTURE_MARKS, warning } from './draft';
import { keyOf, type KeyStyle } from './keys';

const label = (text = '') => text.trim().slice(0, MAX_LABEL_LENGTH);

/** Makes a question of a draft. Whatever does not fit is named in a warning. */
export function finish(draft: Draft, style: KeyStyle): ReadQuestion {
  const warnings = [...draft.warnings];
  const warn = (code: PaperWarning['code'], about?: string) => warnings.push(warning(code, about));

  function part(marked: string, maxLength: number) {
    const pictures = Array.from(marked.matchAll(PICTURE_MARKS), ([, index]) => Number(index));
    if (pictures.length > MAX_PICTURES) warn('picture_left_out');
    if (/[\p{L}\p{M}|=] *\ue000\d+\ue001[ ,]*[\p{L}|]/u.test(marked)) warn('picture_moved');
    let text = marked.replace(PICTURE_MARKS, '').replaceAll(HEADING_MARK, '');
    for (const [code, mark] of Object.entries(LOSS_MARKS)) {
      if (text.includes(mark)) warn(code as keyof typeof LOSS_MARKS);
      text = text.replaceAll(mark, code === 'mathtype_object' ? '[?]' : '');
    }
    text = text
      .split('\n')
      .map((line) => line.trimEnd())
      .filter(Boolean)
      .join('\n')
      .trim();
    if (text.length > maxLength) warn('text_cut', text.slice(maxLength));
    return { text: text.slice(0, maxLength), pictures: pictures.slice(0, MAX_PICTURES) };
  }

  const stem = part(draft.text, MAX_TEXT_LENGTH);
  const solution = part(draft.solution, MAX_TEXT_LENGTH);
  const kept = draft.options.slice(0, MAX_OPTIONS);
  const options = kept.map((option) => part(option, MAX_OPTION_LENGTH));
  if (isBlank(stem)) warn('text_missing');
  if (draft.options.length > MAX_OPTIONS)
    warn('options_too_many', draft.options.slice(MAX_OPTIONS).join(' / '));
  options.forEach((option, position) => isBlank(option) && warn('option_empty', letterOf(position)));

  const reading = keyOf({ ...draft, options: kept }, style);
  const keys = 'key' in reading ? reading : { key: { options: [] }, otherKeys: [] };
  if ('code' in reading) warnings.push(reading);

  const several = draft.statedKind === 'multiple' || keysOf(keys).some((key) => key.options.length > 1);
  const kind = options.length === 0 ? 'numeric' : several ? 'multiple' : 'single';
  if (kind === 'numeric' ? 'code' in reading && draft.statedKind !== kind : options.length < MIN_OPTIONS)
    warn('options_missing');
  else if (kind !== (draft.statedKind ?? kind)) warn('kind_changed');

  const marks = Question.shape.marks.safeParse(parseNumber(draft.marks ?? '')).data;
  if (draft.marks && !marks) warn('marks_unreadable', draft.marks);

  return {
    ...stem,
    kind,
    options,
    key: keys.key,
    otherKeys: keys.otherKeys.slice(0, MAX_OPTIONS),
    marks,
    solution: solution.text,
    solutionPictures: solution.pictures,
    section: label(draft.section),
    subject: label(draft.subject),
    chapter: label(draft.chapter),
    warnings: uniqBy(warnings, ({ code, about }) => code + about),
  };
}
