import { catalogue, count } from '../../core/i18n/catalogue';

export const markSheetStrings = catalogue({
  en: {
    title: 'Marks of a paper test',
    testTitle: 'Test title',
    heldAt: 'Held on',
    maxScore: 'Maximum marks',
    carryOn: 'Continue to the marks',
    hint: 'Leave an absent student’s box empty. Students and parents see the marks once you save.',
    marksOf: (name: string) => `Marks of ${name}`,
    absent: 'Absent',
    outOfRange: (max: number) => `Enter 0 to ${max}, with at most two decimals.`,
    nobody: 'Nobody is enrolled in this batch.',
    save: 'Save marks',
    import: 'Fill from a spreadsheet',
    importHint: 'It needs a Marks column, and a Roll No, Code or Name column.',
    filled: (amount: number) => `${count(amount, 'row')} filled in. Check them, then save.`,
    unread: (row: number, about: string, why: string) => `Row ${row} (${about}): ${why}`,
    whyUnread: {
      student_unknown: 'no student of this batch matches.',
      student_ambiguous: 'several students match. Add a roll number.',
      student_mismatch: 'the roll number, code and name are not one student’s.',
      student_repeated: 'this student has more than one row.',
      marks_unreadable: 'the marks are not a number from 0 to the maximum.',
    },
  },
});
