import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '../api/errors';
import { getHandler } from '../outbox/handlers';
import { subscribeToSentEntries } from '../outbox/sender';
import {
  hasProblem,
  removeEntry,
  updateEntry,
  useOutbox,
} from '../outbox/store';
import type { OutboxEntry, OutboxWrite } from '../outbox/writes';
import { showToast } from '../stores/toasts';
import { useMapNavigation } from './useMapNavigation';

/** A toggle that is refused within this duration is still on screen, so it only gets a toast. */
const PROMPT_REFUSAL_MS = 10_000;

/** An open chat marks its failed message, which a toast would cover. */
function isShownBy(
  route: { name: string; params?: object } | undefined,
  write: OutboxWrite,
): boolean {
  const params: { chatId?: string } = route?.params ?? {};
  return (
    write.type === 'message' &&
    route?.name === 'Chat' &&
    params.chatId === write.chatId
  );
}

/** Tells the user of sent places and of every failed or refused entry, on whichever screen is open. */
export function useOutboxNotices(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMyMap } = useMapNavigation();
  const unreportedEntry = useOutbox(({ entries }) =>
    entries.find(entry => hasProblem(entry) && !entry.isReported),
  );

  const reportProblem = useEffectEvent((entry: OutboxEntry) => {
    const { id, write, status, errorCode = 'internal_error' } = entry;
    const handler = getHandler(write);
    const isPrompt = Date.now() - entry.submittedAtMs < PROMPT_REFUSAL_MS;
    if (status === 'refused' && handler.getToggleKey && isPrompt) {
      removeEntry(id);
      if (write.type === 'save' && errorCode === 'save_limit_reached') {
        navigation.navigate('Paywall', { placeId: write.place.id });
      } else {
        showToast({ kind: 'error', message: getErrorCodeMessage(errorCode) });
      }
    } else {
      updateEntry(id, { isReported: true });
      if (!isShownBy(navigation.getState()?.routes.at(-1), write)) {
        showToast({
          kind: 'error',
          message: t('outbox.notSentNotice', {
            title: handler.describe(write),
          }),
          action: {
            label: t('outbox.review'),
            onPress: () => navigation.navigate('Outbox'),
          },
        });
      }
    }
  });

  const reportSent = useEffectEvent(
    ({ write }: OutboxEntry, result: unknown) => {
      if (write.type === 'createPlace') {
        const { title, visibility, publishDelayMin } = write;
        const key = visibility === 'public' ? 'sentDelayed' : 'sentPrivate';
        showToast(
          visibility === 'public' && !publishDelayMin
            ? { message: t('outbox.sentPublic', { title }) }
            : {
                message: t(`outbox.${key}`, { title }),
                action: {
                  label: t('outbox.showPrivate'),
                  onPress: () => showMyMap('private'),
                },
              },
        );
      } else if (write.type === 'deletePlace' && !write.isExplicit && result) {
        showToast({
          message: t('outbox.arrivedAndDeleted', { title: write.title }),
        });
      }
    },
  );

  useEffect(() => {
    if (unreportedEntry) {
      reportProblem(unreportedEntry);
    }
  }, [unreportedEntry]);
  useEffect(
    () => subscribeToSentEntries((entry, result) => reportSent(entry, result)),
    [],
  );
}
