import type { PaperWarning } from '@online-classes/contract';
import { catalogue, count } from '../../../core/i18n/catalogue';

export const importStrings = catalogue({
  en: {
    import: 'Import a paper',
    fileHint:
      'Word, Excel, CSV or text. You will see every question, and can correct it, before anything is saved.',
    chooseFile: 'Choose a file',
    paste: 'Or paste the questions',
    pasteExample: '1. What is the SI unit of force?\n(A) Joule  (B) Newton  (C) Watt\nAnswer: B',
    readPasted: 'Read the pasted text',
    template: 'Excel template',
    tooMany: (found: number, room: number) =>
      `The file has ${count(found, 'question')}, and this test has room for ${room}.`,
    takePart: (from: number, to: number) => `Take questions ${from} to ${to}`,
    added: (amount: number) => `${count(amount, 'question')} added`,

    reuse: 'Reuse questions',
    findQuestions: 'Search by words, chapter or test',
    addChosen: (amount: number) => `Add ${count(amount, 'question')}`,

    keyGrid: 'Answer key',
    keyGridHint: 'Type B (or 2) for one option, BD for several, and 2.35 or 2.3 to 2.4 for a number.',
    keyOf: (number: number) => `Key of question ${number}`,

    usePdf: 'Use a PDF with an answer grid',
    pdfHint: 'Students read the PDF as it is, and answer on a grid. Make sure that it does not hold the key.',
    withOptions: 'Questions with options',
    withNumbers: 'Numerical questions after those',
    choosePdf: 'Choose the PDF',
    seePdf: 'See the question paper.',
    pdfInUse: 'During the test, students see the PDF and an answer grid, and not the texts below.',
    viewPdf: 'View the PDF',

    checked: 'I have checked this',
    andMore: (amount: number) => `And ${amount} more.`,
    warnings: {
      text_missing: 'No text was found for this question.',
      text_cut: 'The text was too long, and its end was cut off:',
      options_missing: 'No options were found. Add them, or give a numerical answer.',
      option_empty: 'An option is empty:',
      options_too_many: 'Options after the sixth were left out:',
      options_repeated: 'There are two lists of options. Two questions may have run together.',
      text_after_options: 'This came after the last option, and was kept in it:',
      passage_added: 'This passage was added here. Copy it into any other question that needs it:',
      cells_beyond_headings: 'The row has more cells than headings, so its columns may have slipped:',
      marks_unreadable: 'The marks could not be read:',
      key_missing: 'No key was found.',
      key_unreadable: 'The file’s key does not fit this question:',
      key_ambiguous: 'The file’s key could be an option’s number or its text:',
      keys_disagree: 'The file gives different keys:',
      kind_changed: 'The options and key do not fit the type that the file states.',
      formula_invalid: 'A formula will not draw:',
      formula_unclosed: 'This LaTeX is not between two $ signs:',
      mathtype_object:
        'A MathType equation could not be read. Type it in place of [?], or convert the equations in Word and import again.',
      object_left_out: 'A drawing, text box or chart was left out. Add it as a picture.',
      picture_left_out: 'A picture could not be brought in. Add it again.',
      picture_moved: 'A picture inside a sentence or table was moved below the text.',
      text_left_out: 'This belongs to no question, and was left out:',
      columns_left_out: 'These columns were not used:',
      number_skipped: 'No question was found with the number',
      key_without_question: 'These entries of the answer key match no question:',
      keys_count_from_zero: 'The keys were read as counting from 0, so that 0 is A and 1 is B.',
      legacy_font: 'Text in this font is not Unicode, and is garbled. Convert it, or use a PDF:',
    } satisfies Record<PaperWarning['code'], string>,
  },
});
