import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Row } from './Layout';
import { Text } from './Text';
import { radius, type Tone, useColors, useWide } from './theme';

interface Props {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'accent', icon, children }: Props) {
  const urgent = tone === 'danger' || tone === 'warning';
  const Icon = icon ?? (urgent ? CircleAlert : Info);
  const oneLine = useWide() && Boolean(children);
  return (
    <Card
      role={urgent ? 'alert' : 'status'}
      tone={tone}
      padding="md"
      gap="xs"
      style={[
        { borderRadius: radius.tile },
        oneLine && { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
      ]}
    >
      <Row style={oneLine && { flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
        <View>
          <Icon size={20} color={useColors().tones[tone].ink} />
        </View>
        <Text tone={tone}>{text}</Text>
      </Row>
      {children && (
        <Row wrap justify="end" gap="sm">
          {children}
        </Row>
      )}
    </Card>
  );
}
