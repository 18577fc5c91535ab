import type { Analysis } from '@online-classes/contract';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n/catalogue';
import { useFormat } from '../../../core/i18n/format';
import { Card, Heading, paper, Row, Stack, Text } from '../../../ui';
import { oversightStrings } from './strings';

const TALLEST = 96;

export function Spread({ spread }: Pick<Analysis, 'spread'>) {
  const t = useStrings(oversightStrings);
  const format = useFormat();
  const most = Math.max(1, ...spread.map(({ students }) => students));
  const maxScore = spread.at(-1)?.to ?? 0;
  return (
    <Card gap="sm">
      <Heading>{t.spread}</Heading>
      <Row gap="xs" style={{ alignItems: 'flex-end' }}>
        {spread.map(({ from, to, students }, band) => (
          <Stack
            key={band}
            grow
            gap="none"
            accessible
            role="img"
            aria-label={t.band(format.number(from), format.number(to), students)}
          >
            {students > 0 && (
              <Text variant="tag" centred>
                {students}
              </Text>
            )}
            <View
              style={{
                height: 2 + (TALLEST * students) / most,
                borderRadius: 4,
                backgroundColor: paper.turquoise,
              }}
            />
          </Stack>
        ))}
      </Row>
      <Row aria-hidden justify="between">
        {[0, maxScore / 2, maxScore].map((score, index) => (
          <Text key={index} variant="caption">
            {format.number(score)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
