import type { ImportedQuestion, PaperWarning, Typeset } from '@online-classes/contract';

export interface PaperFile {
  name: string;
  bytes: Uint8Array;
}

/** Its pictures are positions in its paper's `pictures`. */
export interface ReadQuestion extends Omit<
  ImportedQuestion,
  'id' | 'pictures' | 'options' | 'solutionPictures'
> {
  pictures: number[];
  options: { text: string; pictures: number[] }[];
  solutionPictures: number[];
}

export interface ReadPaper {
  questions: ReadQuestion[];
  pictures: Uint8Array[];
  warnings: PaperWarning[];
}

/** Work that takes seconds and hundreds of megabytes, and so must not share a process with a running test. */
export interface PaperWorker {
  read(file: PaperFile): Promise<ReadPaper>;
  typeset(tex: string[]): Promise<Typeset>;
}
