import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../../../components/common/TextButton';
import { OutboxRow } from '../../../../components/outbox/OutboxRow';
import type { OutboxEntry } from '../../../../outbox/writes';
import { MapCard } from '../MapDock';

type Props = { entry: OutboxEntry; otherCount: number };

export function PendingPlaceCard({ entry, otherCount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MapCard>
      <OutboxRow key={entry.id} entry={entry} />
      {otherCount > 0 && (
        <TextButton
          label={t('outbox.more', { count: otherCount })}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
    </MapCard>
  );
}
