import { catalogue } from '../../core/i18n/catalogue';

export const enrolmentStrings = catalogue({
  en: {
    title: 'Enrolment',
    enrolByCode: 'Enrol by code',
    enrol: 'Enrol',
    import: 'Import',
    rollNumber: 'Roll number',
    searchEveryone: 'Search by name, phone, roll number or code',
    enrolMany: (amount: number) => `Enrol ${amount} in a batch`,
    moveMany: (amount: number) => `Move ${amount} to another batch`,
    invoiceHint: 'They are invoiced for any fee plan of this batch that they have not had.',
    enrolNamed: (name: string) => `Enrol ${name}`,
    codeHint: 'The student sees it on Home after signing in, and in Profile.',
    enrolled: (name: string) => `${name} is enrolled.`,
    shown: { all: 'All students', not_enrolled: 'Not enrolled' },
    notEnrolled: 'Not enrolled',
    noStudents: {
      all: 'No student has signed in yet. They appear here once they do.',
      not_enrolled: 'Every student is in a batch.',
    },
    code: 'Code',
    action: 'Action',
    about: 'About',
    searchStudents: 'Search students',
    emptyBatch: 'Nobody is enrolled in this batch yet.',
    removeQuestion: (name: string, batch: string) => ({
      title: `Remove ${name}?`,
      detail: `They lose access to the classes and tests of ${batch} at once. Their own results stay.`,
      action: 'Remove student',
    }),
  },
});
