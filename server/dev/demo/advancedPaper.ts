import { randomUUID } from 'node:crypto';
import {
  type KeyedQuestion,
  type KeyedSection,
  parseKeys,
  PRESETS,
  type QuestionKind,
} from '@online-classes/contract';

const tex = String.raw;

function question(
  kind: QuestionKind,
  topic: string,
  text: string,
  options: string,
  key: string,
  solution: string,
) {
  const [subject, chapter] = topic.split(': ');
  return {
    ...{ id: randomUUID(), kind, subject, chapter, text, solution },
    options: options ? options.split(' ; ').map((option) => ({ text: option })) : [],
    key: parseKeys(key, options ? 'options' : 'number')?.key ?? { options: [] },
  } satisfies Omit<KeyedQuestion, 'marks'>;
}

const questions = [
  question(
    'single',
    'Physics: Gravitation',
    tex`A satellite circles a planet of mass $M$ at a radius $r$. Its speed is`,
    tex`$\sqrt{\frac{2GM}{r}}$ ; $\sqrt{\frac{GM}{r}}$ ; $\frac{GM}{r^2}$ ; $\sqrt{GMr}$`,
    'B',
    tex`Gravity gives the centripetal force: $$\frac{GMm}{r^2} = \frac{mv^2}{r}$$`,
  ),
  question(
    'single',
    'Chemistry: Chemical kinetics',
    tex`For $\ce{A -> B}$, these rates were measured. What is the order?
| $[\ce{A}]$ in mol/L | Rate in mol/L/s |
| 0.1 | $2 \times 10^{-3}$ |
| 0.2 | $8 \times 10^{-3}$ |`,
    '0 ; 1 ; 2 ; 3',
    'C',
    tex`Doubling $[\ce{A}]$ multiplies the rate by $4 = 2^2$.`,
  ),
  question(
    'multiple',
    'Mathematics: Matrices',
    tex`Let $A = \begin{pmatrix} 1 & 2 \\ 0 & 1 \end{pmatrix}$. Which of these are true?`,
    tex`$\det A = 1$ ; $A^T = A$ ; $A^2 = \begin{pmatrix} 1 & 4 \\ 0 & 1 \end{pmatrix}$ ; $A^{-1}$ exists`,
    'ACD',
    tex`$A$ is triangular, so $\det A = 1 \cdot 1$. It is not symmetric, since $2 \ne 0$.`,
  ),
  question(
    'multiple',
    'Chemistry: Equilibrium',
    tex`$\ce{N2 + 3H2 <=> 2NH3}$ has $\Delta H < 0$. The yield of ammonia rises with`,
    tex`higher pressure ; higher temperature ; a catalyst ; more $\ce{N2}$`,
    'AD',
    'Le Chatelier’s principle. A catalyst changes only the speed.',
  ),
  question(
    'numeric',
    'Mathematics: Integrals',
    tex`Find $\int_0^1 (x^2 + 2)\,dx$ to two decimal places.`,
    '',
    '2.33 to 2.34',
    tex`$\left[\frac{x^3}{3} + 2x\right]_0^1 = \frac{7}{3}$`,
  ),
  question(
    'numeric',
    'Physics: Work and energy',
    tex`$2\ \mathrm{kg}$ का एक पिंड $3\ \mathrm{m\,s^{-1}}$ की चाल से चल रहा है। उसकी गतिज ऊर्जा जूल में कितनी है?`,
    '',
    '9',
    tex`$K = \frac{1}{2}mv^2 = 9\ \mathrm{J}$`,
  ),
];

export const advancedPaper: KeyedSection[] = PRESETS.jeeAdvanced.sections.map(
  ({ title, marking, marks, kinds }) => ({
    id: randomUUID(),
    title,
    marking,
    questions: questions.filter(({ kind }) => kind in kinds).map((each) => ({ ...each, marks })),
  }),
);
