import * as z from 'zod';
import type { Marking, QuestionKind } from './questionShapes';

export interface PresetSection {
  title: string;
  /** Where the title is translated. A paper may name its subjects in either language. */
  englishTitle?: string;
  /** For a right answer. */
  marks: number;
  marking: Required<Marking>;
  /** How many questions of each kind, in order. */
  kinds: Partial<Record<QuestionKind, number>>;
}

export interface Preset {
  durationMin: number;
  /** What the questions of one section have in common. A subject is its section's title. */
  dividedBy: 'subject' | 'kind';
  sections: PresetSection[];
}

const scheme = (marks: number, negativeMarks: number, partialMarks = 0) => ({
  marks,
  marking: { negativeMarks, partialMarks },
});

export const PresetName = z.enum(['jeeMain', 'jeeAdvanced', 'neet', 'ssc']);
export type PresetName = z.infer<typeof PresetName>;

/** Starting points. A test stores its own sections and marking, so a change here alters no test. */
export const PRESETS: Record<PresetName, Preset> = {
  jeeMain: {
    durationMin: 180,
    dividedBy: 'subject',
    sections: ['Physics', 'Chemistry', 'Mathematics'].map((title) => ({
      title,
      ...scheme(4, 1),
      kinds: { single: 20, numeric: 5 },
    })),
  },
  jeeAdvanced: {
    durationMin: 180,
    dividedBy: 'kind',
    sections: [
      { title: 'One correct', ...scheme(3, 1), kinds: { single: 12 } },
      { title: 'One or more correct', ...scheme(4, 2, 1), kinds: { multiple: 9 } },
      { title: 'Numerical', ...scheme(4, 0), kinds: { numeric: 18 } },
    ],
  },
  neet: {
    durationMin: 180,
    dividedBy: 'subject',
    sections: Object.entries({ Physics: 45, Chemistry: 45, Biology: 90 }).map(([title, single]) => ({
      title,
      ...scheme(4, 1),
      kinds: { single },
    })),
  },
  ssc: {
    durationMin: 60,
    dividedBy: 'subject',
    sections: ['Reasoning', 'General Awareness', 'Quantitative Aptitude', 'English'].map((title) => ({
      title,
      ...scheme(2, 0.5),
      kinds: { single: 25 },
    })),
  },
};
