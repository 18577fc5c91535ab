export const ADMIN = ['admin'];
export const OWN_STAFF = ['ownTeacher', 'admin'];
export const STUDENTS = ['ownStudent', 'otherStudent'];
export const PARENTS = ['pendingParent', 'approvedParent', 'classmatesParent'];
export const BATCH = ['ownStudent', ...OWN_STAFF];
export const STUDENTS_AND_STAFF = [...STUDENTS, 'otherTeacher', ...OWN_STAFF];
export const SIGNED_IN = ['newcomer', ...PARENTS, ...STUDENTS_AND_STAFF];
export const ANYONE = ['nobody', ...SIGNED_IN];
