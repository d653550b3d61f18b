import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  savePrivateZone,
  usePrivateZones,
  ZONE_RADII_M,
} from '../../../stores/privateZones';
import type { Position } from '../../../utils/geo';

type Props = {
  position: Position;
  isOpen: boolean;
  onClose(): void;
  onAnswer(isHome: boolean): void;
};

export function HomeQuestionSheet({
  position,
  onAnswer,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();

  function submitAnswer(isHome: boolean) {
    usePrivateZones.setState({ hasAnsweredHomeQuestion: true });
    if (isHome) {
      const name = t('privateZones.home');
      savePrivateZone({ ...position, name, radiusM: ZONE_RADII_M[0] });
    }
    sheetProps.onClose();
    onAnswer(isHome);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('privateZones.homeQuestionTitle')}
      message={t('privateZones.homeQuestionMessage')}
    >
      <Button
        label={t('privateZones.homeNo')}
        onPress={() => submitAnswer(false)}
      />
      <Button
        variant="secondary"
        icon="home-outline"
        label={t('privateZones.homeYes')}
        onPress={() => submitAnswer(true)}
      />
    </Sheet>
  );
}
