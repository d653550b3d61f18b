import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { IconButton } from '../../../components/common/IconButton';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useTheme } from '../../../styles/theme';

const STRING_GROUPS = {
  note: 'notes',
  song: 'songs',
  photo: 'visits',
} as const;

type Props = {
  kind: keyof typeof STRING_GROUPS;
  id: string;
  authorId: string;
  label: string;
  color?: string;
  onDelete(): void;
};

/** Delete for the author, Report for everyone else. */
export function ContentMenu({
  kind,
  id,
  authorId,
  label,
  color,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAuthor = useAccount().id === authorId;
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'delete' | 'report' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const group = STRING_GROUPS[kind];
  const action = isAuthor ? 'delete' : 'report';

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={color ?? colors.textTertiary}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={label}
        items={[
          {
            label: t(`place.${group}.${action}`),
            icon: isAuthor ? 'trash-outline' : 'flag-outline',
            isDestructive: isAuthor,
            requiresNetwork: true,
            onPress: () => setOpenSheet(action),
          },
        ]}
      />
      {isAuthor ? (
        <ConfirmSheet
          isOpen={openSheet === 'delete'}
          onClose={closeSheet}
          title={t(`place.${group}.deleteTitle`)}
          message={t(`place.${group}.deleteMessage`)}
          confirm={{
            label: t('common.delete'),
            requiresNetwork: true,
            onPress: () => {
              closeSheet();
              onDelete();
            },
          }}
        />
      ) : (
        <ReportSheet
          target={openSheet === 'report' ? { kind, id } : null}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
