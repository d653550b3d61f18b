import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/common/Chip';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useNative } from '../../../native/NativeCapabilities';
import { convertMinutesToDate, formatDayTime } from '../planText';

const DEFAULT_START_MIN = 10 * 60;

type Props = {
  /** Minutes after local midnight. */
  startMin: number | null;
  onChange(startMin: number | null): void;
};

export function StartTimeChip({ startMin, onChange }: Props) {
  const { t } = useTranslation();
  const { DatePicker } = useNative();
  const [step, setStep] = useState<'menu' | 'picker' | null>(null);

  function confirmTime(time: Date) {
    setStep(null);
    onChange(time.getHours() * 60 + time.getMinutes());
  }

  return (
    <>
      <Chip
        requiresNetwork
        icon="time-outline"
        trailingIcon={startMin === null ? undefined : 'chevron-down'}
        label={
          startMin === null
            ? t('plans.startTime')
            : t('plans.startAt', { time: formatDayTime(startMin) })
        }
        onPress={() => setStep(startMin === null ? 'picker' : 'menu')}
      />
      <MenuSheet
        isOpen={step === 'menu'}
        onClose={() => setStep(null)}
        title={t('plans.startTime')}
        items={[
          {
            label: t('plans.changeStart'),
            icon: 'time-outline',
            onPress: () => setStep('picker'),
          },
          {
            label: t('plans.removeStart'),
            icon: 'close-circle-outline',
            onPress: () => onChange(null),
          },
        ]}
      />
      <DatePicker
        mode="time"
        isVisible={step === 'picker'}
        value={convertMinutesToDate(startMin ?? DEFAULT_START_MIN)}
        onConfirm={confirmTime}
        onCancel={() => setStep(null)}
      />
    </>
  );
}
