import { catalogue, count } from '../../core/i18n/catalogue';

export const studyStrings = catalogue({
  en: {
    title: 'Study',
    course: 'Course',
    noCourses: 'No courses yet',
    noCoursesDetail: 'Your courses appear here once the institute adds you to a batch.',
    search: 'Search material by title',
    seeSaved: (total: string) => `See all (${total})`,
    saved: 'Saved',
    newMaterial: 'New material',
    assignments: 'Assignments',

    chapters: 'Chapters',
    chapter: 'Chapter',
    noChapters: 'No material yet',
    noChaptersDetail: 'Notes, videos and links appear here as your teachers add them.',
    addFirstChapter: 'Add a chapter, then upload its PDFs and videos.',
    items: (amount: number) => count(amount, 'item'),
    isNew: 'New',
    newItems: (amount: number) => `${amount} new`,
    newChapter: 'New chapter',
    renameChapter: 'Rename chapter',
    itemTitle: 'Title',

    link: 'Link',
    address: 'Web address',
    addLink: 'Add link',
    upload: 'Upload Material',
    uploadHint: 'Choose many files at once: PDFs up to 200 MB, and MP4, MOV or WebM videos up to 4 GB.',
    editItem: 'Edit material',

    moveUp: (title: string) => `Move ${title} up`,
    moveDown: (title: string) => `Move ${title} down`,
    edit: (title: string) => `Edit ${title}`,
    remove: (title: string) => `Remove ${title}`,
    replace: (title: string) => `Replace the file of ${title}`,
    removeQuestion: (title: string) => `Remove “${title}”?`,
    removeChapterDetail: 'All its material is removed with it, for every batch. This cannot be undone.',
    removeItemDetail: 'It is removed for every batch of the course. This cannot be undone.',
  },
});
