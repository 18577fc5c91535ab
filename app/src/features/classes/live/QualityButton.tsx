import { QUALITIES, type Quality } from '@online-classes/contract';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, Button, Dialog, List, ListRow, Text } from '../../../ui';
import { liveStrings } from './strings';

const BEST_FIRST = [...QUALITIES].reverse();

export function QualityButton({ limit, onChange }: { limit: Quality; onChange: (limit: Quality) => void }) {
  const t = useStrings(liveStrings);
  const [open, setOpen] = useState(false);

  function choose(quality: Quality) {
    onChange(quality);
    setOpen(false);
  }

  return (
    <>
      <Button
        kind="raised"
        icon={Gauge}
        label={limit === 'high' ? t.saveData : t.qualities[limit].title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t.saveData} onClose={() => setOpen(false)}>
          <Text muted>{t.saveDataDetail}</Text>
          <List>
            {BEST_FIRST.map((quality) => (
              <ListRow
                key={quality}
                {...t.qualities[quality]}
                selected={quality === limit}
                trailing={<>{quality === limit && <Badge tone="brand" icon={Check} label={t.chosen} />}</>}
                onPress={() => choose(quality)}
              />
            ))}
          </List>
        </Dialog>
      )}
    </>
  );
}
