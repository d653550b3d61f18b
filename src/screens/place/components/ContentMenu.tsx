import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../auth/useSession';
import { IconButton } from '../../../components/common/IconButton';
import { ReportSheet } from '../../../components/safety/ReportSheet';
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
  /** For content that the place's owner may remove. */
  placeOwnerId?: string;
  label: string;
  color?: string;
  onDelete(): void;
};

/** Delete for the author, Report for everyone else, and both for the place's owner. */
export function ContentMenu({
  kind,
  id,
  authorId,
  placeOwnerId,
  label,
  color,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewerId = useAccount().id;
  const isAuthor = viewerId === authorId;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const group = STRING_GROUPS[kind];
  const canDelete = isAuthor || viewerId === placeOwnerId;
  const deletionKey = isAuthor
    ? (`place.${group}.delete` as const)
    : 'place.ownerRemoval.delete';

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
          canDelete && {
            label: t(deletionKey),
            icon: 'trash-outline',
            isDestructive: true,
            requiresNetwork: true,
            confirmation: {
              title: t(`${deletionKey}Title`),
              message: t(`${deletionKey}Message`),
              label: t(isAuthor ? 'common.delete' : 'common.remove'),
              onConfirm: closeConfirmation => {
                closeConfirmation();
                onDelete();
              },
            },
          },
          !isAuthor && {
            label: t(`place.${group}.report`),
            icon: 'flag-outline',
            requiresNetwork: true,
            onPress: () => setOpenSheet('report'),
          },
        ]}
      />
      {!isAuthor && (
        <ReportSheet
          target={openSheet === 'report' ? { kind, id } : null}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
