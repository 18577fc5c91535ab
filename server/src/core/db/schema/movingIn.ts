import type { Holiday } from '@online-classes/contract';
import type { Generated } from 'kysely';

export interface MovingInTables {
  openingBalances: {
    studentId: string;
    kind: 'concession' | 'opening';
    amountMinor: number;
    usedMinor: Generated<number>;
    givenBy: string;
  };
  holidays: Holiday;
  sentSummaries: { weekEnding: string };
}
