import { catalogue } from '../../core/i18n/catalogue';

export const studyStrings = catalogue({
  en: {
    title: 'Study',
    noCourses: 'No courses yet',
    noCoursesDetail: 'Your courses appear here once the institute enrols you.',
  },
});
