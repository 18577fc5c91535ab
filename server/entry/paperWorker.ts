import { servePaperTasks } from '../adapters/paperProcess';

// Each process does only one of the two, so each loads only what that needs.
servePaperTasks({
  read: async (file) => (await import('../src/features/papers/reading/read')).readPaper(file),
  typeset: async (tex) => (await import('../src/features/papers/typesetting/typeset')).typeset(tex),
});
