import { spellKeys } from '@online-classes/contract';
import { readPaper } from '../src/features/papers/reading/read';

/** Each question on a line, as "text | option, option | key | warning", and then the file's own warnings. */
export async function outlineOf(content, name = 'paper.txt') {
  const { questions, warnings } = await readPaper({ name, bytes: Buffer.from(content) });
  return [
    ...questions.map((question) =>
      [
        question.text,
        question.options.map(({ text }) => text).join(', '),
        spellKeys(question),
        ...question.warnings.map(({ code }) => code),
      ]
        .filter(Boolean)
        .join(' | '),
    ),
    ...warnings.map(({ code, about }) => `${code}: ${about}`),
  ];
}
