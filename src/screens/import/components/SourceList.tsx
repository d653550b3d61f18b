import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Sheet } from '../../../components/sheets/Sheet';
import { useFilePicker } from '../useFilePicker';
import { useOpenLink } from '../useOpenLink';
import { IconTile } from './IconTile';

const TAKEOUT_URL = 'https://takeout.google.com/';
const SOURCES = [
  { name: 'google', icon: 'bookmarks-outline' },
  { name: 'apps', icon: 'apps-outline' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'spreadsheet', icon: 'grid-outline' },
] as const;

type SourceName = (typeof SOURCES)[number]['name'];

/** Explains how to get a file out of each kind of app. */
export function SourceList() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const pickFiles = useFilePicker();
  const [source, setSource] = useState<SourceName>('google');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <SectionHeader title={t('imports.sourcesTitle')} />
      {SOURCES.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`imports.sources.${name}.title`)}
          subtitle={t(`imports.sources.${name}.subtitle`)}
          hasChevron
          onPress={() => {
            setSource(name);
            setIsOpen(true);
          }}
        />
      ))}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`imports.sources.${source}.title`)}
        message={t(`imports.sources.${source}.steps`)}
      >
        {source === 'google' && (
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('imports.openTakeout')}
            onPress={() => openLink(TAKEOUT_URL)}
          />
        )}
        <Button
          label={t('imports.chooseFiles')}
          requiresNetwork
          onPress={() => {
            setIsOpen(false);
            pickFiles();
          }}
        />
      </Sheet>
    </View>
  );
}
