import { useSyncExternalStore } from 'react';
import type { Updates } from '../capabilities';
import { useStrings } from '../core/i18n/catalogue';
import { Button, Row, Text, useColors, useFeedback } from '../ui';
import { navigationStrings } from './strings';

/** It belongs under the sections alone, so a test, a class and a form never show it. */
export function UpdateBar({ updates }: { updates: Updates }) {
  const t = useStrings(navigationStrings);
  const { wash } = useColors().tones.accent;
  const { toast } = useFeedback();
  if (!useSyncExternalStore(updates.subscribe, updates.isReady)) return null;
  return (
    <Row role="status" justify="centre" style={{ backgroundColor: wash }}>
      <Text tone="accent">{t.updateReady}</Text>
      <Button
        kind="plain"
        label={t.update}
        onPress={async () => (await updates.apply()) || toast(t.closeOtherTabs)}
      />
    </Row>
  );
}
