import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '../../../api/errors';
import type { UserSummary } from '../../../api/generated';
import { BlockSheet } from '../../../components/safety/BlockSheet';
import {
  ReportSheet,
  type ReportTarget,
} from '../../../components/safety/ReportSheet';
import { MenuSheet, type MenuItem } from '../../../components/sheets/MenuSheet';
import { useLastPresentValue } from '../../../hooks/useLastPresentValue';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useNative } from '../../../native/NativeCapabilities';
import { hasProblem, removeEntry } from '../../../outbox/store';
import { showToast } from '../../../stores/toasts';
import type { ThreadRow } from '../threadRows';

export type ChatSheet =
  | { kind: 'peer' | 'block'; user: UserSummary }
  | { kind: 'message'; row: ThreadRow }
  | { kind: 'report'; target: ReportTarget };

type Props = {
  sheet: ChatSheet | null;
  onChange(sheet: ChatSheet | null): void;
  onBlocked?(): void;
};

/** The menus of a chat and of its messages, and the sheets that they lead to. */
export function ChatSheets({ sheet, onChange, onBlocked }: Props) {
  const { t } = useTranslation();
  const { sharing } = useNative();
  const { openProfile } = useOpenScreen();
  const peer = useLastPresentValue(sheet?.kind === 'peer' ? sheet.user : null);
  const row = useLastPresentValue(sheet?.kind === 'message' ? sheet.row : null);
  const closeSheet = () => onChange(null);

  function listUserItems(user: UserSummary, target: ReportTarget): MenuItem[] {
    const name = user.displayName;
    return [
      {
        label: t('chats.viewProfileOf', { name }),
        icon: 'person-outline',
        onPress: () => openProfile(user.id),
      },
      {
        label:
          target.kind === 'user'
            ? t('chats.reportUser', { name })
            : t('chats.reportMessage'),
        icon: 'flag-outline',
        requiresNetwork: true,
        onPress: () => onChange({ kind: 'report', target }),
      },
      {
        label: t('chats.blockUser', { name }),
        icon: 'ban-outline',
        isDestructive: true,
        requiresNetwork: true,
        onPress: () => onChange({ kind: 'block', user }),
      },
    ];
  }

  function listMessageItems(message: ThreadRow): (MenuItem | false)[] {
    const { text, outgoing, messageId, sender, isOwn } = message;
    return [
      text !== null && {
        label: t('chats.copy'),
        icon: 'copy-outline',
        onPress: () => {
          sharing.copyText(text);
          showToast({ message: t('chats.copied') });
        },
      },
      !!outgoing &&
        hasProblem(outgoing) && {
          label: t('chats.deleteUnsent'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => removeEntry(outgoing.id),
        },
      ...(messageId && sender && !isOwn
        ? listUserItems(sender, { kind: 'message', id: messageId })
        : []),
    ];
  }

  const errorCode =
    row?.outgoing && hasProblem(row.outgoing)
      ? row.outgoing.errorCode
      : undefined;

  return (
    <>
      <MenuSheet
        isOpen={sheet?.kind === 'peer'}
        onClose={closeSheet}
        title={peer?.displayName ?? ''}
        items={peer ? listUserItems(peer, { kind: 'user', id: peer.id }) : []}
      />
      <MenuSheet
        isOpen={sheet?.kind === 'message'}
        onClose={closeSheet}
        title={t(errorCode ? 'chats.notSent' : 'chats.message')}
        message={errorCode && getErrorCodeMessage(errorCode)}
        items={row ? listMessageItems(row) : []}
      />
      <ReportSheet
        target={sheet?.kind === 'report' ? sheet.target : null}
        onClose={closeSheet}
      />
      <BlockSheet
        user={sheet?.kind === 'block' ? sheet.user : null}
        onClose={closeSheet}
        onBlocked={onBlocked}
      />
    </>
  );
}
