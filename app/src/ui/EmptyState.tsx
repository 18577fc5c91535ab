import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Tile } from './Badges';
import { Kites } from './Kites';
import { Card, Stack } from './Layout';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  /** What to do next. */
  detail: string;
  /** Without one, the kites are drawn. */
  icon?: LucideIcon;
  children?: ReactNode;
}

export const EmptyState = ({ title, detail, icon, children }: Props) => (
  <Card centred padding="xl" gap="lg">
    {icon ? <Tile icon={icon} /> : <Kites size={132} />}
    <Stack gap="xs" style={{ maxWidth: 420, width: '100%' }}>
      <Heading centred>{title}</Heading>
      <Text muted centred>
        {detail}
      </Text>
    </Stack>
    {children}
  </Card>
);

/** For one empty part of a screen that has others. */
export const EmptyLine = ({ text }: { text: string }) => (
  <Card>
    <Text muted>{text}</Text>
  </Card>
);
