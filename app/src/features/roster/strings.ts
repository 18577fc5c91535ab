import { rosterProblemsInEnglish } from '@online-classes/contract';
import { catalogue, count } from '../../core/i18n/catalogue';

export const rosterStrings = catalogue({
  en: {
    title: 'Import students',
    lead: 'Choose the CSV or Excel file that the office already keeps. It needs a column of names. Phone, e-mail, roll number, batch, group, the parent’s name, phone and e-mail, concession and fee paid are read too. Nothing changes until you have seen the preview.',
    choose: 'Choose a file',
    course: 'Course for new batches',
    courseHint: 'A batch that the file names, and that does not exist yet, is made in this course.',
    counts: { created: 'New', changed: 'Changed', unchanged: 'Unchanged', refused: 'Refused' },
    alsoCreated: (parents: number, slips: number) =>
      `${count(parents, 'parent')} will be added. ${count(slips, 'person', 'people')} will need a slip to sign in.`,
    newBatches: (names: string) => `New batches: ${names}`,
    ignored: (names: string) => `These columns are not read: ${names}`,
    problems: 'Rows to look at',
    changes: 'What will change',
    row: (row: number) => `Row ${row}`,
    problem: rosterProblemsInEnglish,
    change: {
      student: 'New student',
      details: 'Details',
      batch: 'Joins batch',
      group: 'Group',
      parent: 'Parent',
      fees: 'Fees',
    },
    start: (rows: number) => `Import ${count(rows, 'row')}`,
    importing: 'Importing',
    nothingToDo: 'The institute already agrees with every row that can be read.',
    finished: 'The import is done. Print slips for those who have no Gmail address of their own.',
    slips: 'Sign-in slips',
    export: 'Export students',
  },
});
