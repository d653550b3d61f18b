import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PLACE_TITLE_LENGTH } from '../../config/limits';
import { keepPlaceAsPrivate, retryEntry } from '../../outbox/actions';
import { isEntryOfType } from '../../outbox/store';
import type { CreatePlaceWrite, OutboxEntry } from '../../outbox/writes';
import { spacing } from '../../styles/tokens';
import { cleanText, isValidText } from '../../utils/text';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

type Props = { entry: OutboxEntry };

/** The actions for a failed or refused entry, other than discarding it. */
export function OutboxActions({ entry }: Props) {
  const { t } = useTranslation();
  const isRefusedPlace =
    isEntryOfType(entry, 'createPlace') && entry.status === 'refused';
  if (isRefusedPlace && entry.errorCode === 'invalid_input') {
    return <TitleCorrection entry={entry} />;
  }
  return (
    <View style={styles.actions}>
      {isRefusedPlace && entry.write.visibility === 'public' ? (
        <Button
          isCompact
          label={t('outbox.keepPrivate')}
          onPress={() => keepPlaceAsPrivate(entry)}
        />
      ) : (
        <Button
          isCompact
          label={t('common.tryAgain')}
          onPress={() => retryEntry(entry.id)}
        />
      )}
    </View>
  );
}

function TitleCorrection({
  entry: { id, write },
}: {
  entry: OutboxEntry<CreatePlaceWrite>;
}) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(write.title);
  const isValid = isValidText(title, MAX_PLACE_TITLE_LENGTH);
  return (
    <>
      <TextField
        label={t('createPlace.title')}
        value={title}
        maxLength={MAX_PLACE_TITLE_LENGTH}
        error={!isValid && t('createPlace.titleMissing')}
        onChangeText={setTitle}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('common.tryAgain')}
          disabled={!isValid}
          onPress={() =>
            retryEntry(id, {
              ...write,
              title: cleanText(title),
              note: cleanText(write.note),
            })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
