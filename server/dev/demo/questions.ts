import { randomUUID } from 'node:crypto';
import type { KeyedQuestion } from '@online-classes/contract';

type Row = [text: string, options: string, key: number, solution: string];

const toQuestions = (rows: Row[]): KeyedQuestion[] =>
  rows.map(([text, options, key, solution]) => ({
    id: randomUUID(),
    kind: 'single',
    text,
    options: options.split(' | ').map((option) => ({ text: option })),
    key: { options: [key] },
    marks: 4,
    solution,
  }));

export const kinematics = toQuestions([
  [
    'A car starts from rest and accelerates at 2 m/s². How far does it go in 5 s?',
    '10 m | 25 m | 50 m | 20 m',
    1,
    's = ½at² = ½ × 2 × 25 = 25 m.',
  ],
  [
    'A ball is thrown straight up at 20 m/s. Taking g = 10 m/s², how high does it rise?',
    '10 m | 40 m | 20 m | 30 m',
    2,
    'h = u²/2g = 400/20 = 20 m.',
  ],
  [
    'At what angle of projection is the range on level ground greatest?',
    '45° | 30° | 60° | 90°',
    0,
    'R = u² sin 2θ / g is greatest when 2θ = 90°.',
  ],
  [
    'What does the area under a velocity–time graph give?',
    'Acceleration | Speed | Force | Displacement',
    3,
    'Velocity × time is displacement.',
  ],
  [
    'A train covers half of a distance at 40 km/h and the other half at 60 km/h. What is its average speed?',
    '50 km/h | 48 km/h | 45 km/h | 52 km/h',
    1,
    '2 × 40 × 60 / (40 + 60) = 48 km/h.',
  ],
]);

export const lawsOfMotion = toQuestions([
  [
    'A net force of 12 N acts on a 3 kg block. What is its acceleration?',
    '36 m/s² | 9 m/s² | 4 m/s² | 0.25 m/s²',
    2,
    'a = F/m = 12/3 = 4 m/s².',
  ],
  [
    'A 60 kg person stands in a lift that accelerates upwards at 2 m/s². Taking g = 10 m/s², what force does the floor exert?',
    '720 N | 600 N | 480 N | 120 N',
    0,
    'N = m(g + a) = 60 × 12 = 720 N.',
  ],
  [
    'A 5 kg box rests on a level floor with μ = 0.4. Taking g = 10 m/s², what horizontal force just moves it?',
    '2 N | 50 N | 12.5 N | 20 N',
    3,
    'f = μmg = 0.4 × 5 × 10 = 20 N.',
  ],
  [
    'A 150 g ball moving at 20 m/s is stopped in 0.1 s. What is the average force on it?',
    '3 N | 30 N | 300 N | 0.3 N',
    1,
    'F = Δp/Δt = 0.15 × 20 / 0.1 = 30 N.',
  ],
  [
    'A rocket moves forward because of the conservation of which quantity?',
    'Mass | Kinetic energy | Linear momentum | Charge',
    2,
    'The exhaust and the rocket gain equal and opposite momenta.',
  ],
  [
    'Masses of 3 kg and 2 kg hang over a light, smooth pulley. Taking g = 10 m/s², what is their acceleration?',
    '2 m/s² | 5 m/s² | 1 m/s² | 10 m/s²',
    0,
    'a = (3 − 2)g / (3 + 2) = 2 m/s².',
  ],
]);

export const algebra = toQuestions([
  ['What is the sum of the roots of x² − 7x + 12 = 0?', '12 | −7 | 7 | −12', 2, 'The sum is −b/a = 7.'],
  ['For which k > 0 does x² + kx + 9 = 0 have equal roots?', '6 | 3 | 9 | 18', 0, 'k² − 36 = 0, so k = 6.'],
  ['What is the 10th term of 3, 7, 11, …?', '43 | 39 | 40 | 35', 1, '3 + 9 × 4 = 39.'],
  ['What is 1 + ½ + ¼ + … to infinity?', '1 | 1.5 | 4 | 2', 3, 'a/(1 − r) = 1/(1 − ½) = 2.'],
  ['What is the least value of x² − 4x + 7?', '7 | 3 | 2 | 0', 1, 'It equals (x − 2)² + 3.'],
]);

export const moleConcept = toQuestions([
  ['How many moles are there in 36 g of water?', '1 | 2 | 18 | 0.5', 1, '36 g ÷ 18 g/mol = 2 mol.'],
  ['What is the mass of 0.5 mol of CO₂?', '22 g | 44 g | 11 g | 88 g', 0, '0.5 × 44 g = 22 g.'],
  [
    '4 g of NaOH is dissolved to make 500 mL of solution. What is its molarity?',
    '0.1 M | 0.4 M | 0.2 M | 2 M',
    2,
    '0.1 mol ÷ 0.5 L = 0.2 M.',
  ],
  [
    'What is the empirical formula of glucose, C₆H₁₂O₆?',
    'CHO | C₂H₄O₂ | C₃H₆O₃ | CH₂O',
    3,
    'Divide each subscript by 6.',
  ],
]);
