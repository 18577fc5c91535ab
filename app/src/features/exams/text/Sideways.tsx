import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '../../../core/i18n/catalogue';
import { space, Text } from '../../../ui';
import { questionStrings } from '../question/strings';

/** For what cannot be made to fit. It says so, since phones hide their scroll bars and a student could miss the rest. */
export const Sideways = ({ room, children }: { room: number; children: ReactNode }) => (
  <View style={{ width: room }}>
    <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={{ padding: space.xs }}>
      {children}
    </ScrollView>
    <Text variant="tag" tone="accent" style={{ textAlign: 'right' }}>
      {useStrings(questionStrings).scrollSideways}
    </Text>
  </View>
);
