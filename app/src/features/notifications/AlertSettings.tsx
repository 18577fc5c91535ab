import { AlertToggle, notifications, type Role } from '@online-classes/contract';
import { without } from 'es-toolkit';
import { useAccount, useCapabilities, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useRead } from '../../core/queries';
import { Button, List, Loaded, Notice, Section, Text, ToggleRow, useAction } from '../../ui';
import { useAlertPermission } from './queries';
import { notificationStrings } from './strings';

const TOGGLES: Record<Role, AlertToggle[]> = {
  student: without(AlertToggle.options, 'chat'),
  parent: ['chat', 'announcements', 'exams', 'fees', 'account'],
  teacher: without(AlertToggle.options, 'study', 'fees'),
  admin: without(AlertToggle.options, 'study'),
};

function Toggle({ toggle, on }: { toggle: AlertToggle; on: boolean }) {
  const { toggles } = useStrings(notificationStrings);
  const { write } = useAccount();
  const flip = useAction(() => write(notifications.setToggle, { params: { toggle }, body: { on: !on } }));
  return <ToggleRow label={toggles[toggle]} on={on} busy={flip.busy} onPress={flip.run} />;
}

function PermissionNotice() {
  const t = useStrings(notificationStrings);
  const { openSettings } = useCapabilities().alerts;
  const { permission, ask } = useAlertPermission();
  if (!permission || permission === 'granted') return null;
  const askable = permission === 'askable' || permission === 'inexact';
  return (
    <Notice text={t.permissions[permission]}>
      {openSettings && permission !== 'inexact' && (
        <Button kind="plain" label={t.openSettings} onPress={openSettings} />
      )}
      {askable && <Button kind="raised" label={t.allow} onPress={ask} />}
    </Notice>
  );
}

export function AlertSettings() {
  const t = useStrings(notificationStrings);
  const { role } = useUser();
  return (
    <Section title={t.alerts}>
      <PermissionNotice />
      <Loaded reading={useRead(notifications.settings, {})}>
        {({ muted }) => (
          <List>
            {role &&
              TOGGLES[role].map((toggle) => (
                <Toggle key={toggle} toggle={toggle} on={!muted.includes(toggle)} />
              ))}
          </List>
        )}
      </Loaded>
      <Text variant="caption">{t.togglesHint}</Text>
    </Section>
  );
}
