import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { AssistantRequest } from '../../api/generated';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import { useMapCenter, useRoundedPosition } from '../../hooks/useLocation';
import { spacing } from '../../styles/tokens';
import { isValidText } from '../../utils/text';
import { AnswerView } from './components/AnswerView';
import { MatchList } from './components/MatchList';
import { SearchHome } from './components/SearchHome';
import { applyRemoval } from './filterChips';
import { addRecentSearch } from './recentSearches';

type Props = StaticScreenProps<{ text?: string } | undefined>;

export function SearchScreen({ route }: Props) {
  const { t } = useTranslation();
  const center = useMapCenter();
  const userPosition = useRoundedPosition();
  const initialText = route.params?.text;
  const [text, setText] = useState(initialText ?? '');
  const [request, setRequest] = useState<AssistantRequest | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setRequest(null);
  }

  function submitText(newText: string) {
    setText(newText);
    if (isValidText(newText, MAX_SEARCH_LENGTH)) {
      Keyboard.dismiss();
      addRecentSearch(newText.trim());
      setRequest({ text: newText.trim(), ...center, userPosition });
    }
  }

  const submitInitialText = useEffectEvent(submitText);
  useEffect(() => {
    if (initialText) {
      submitInitialText(initialText);
    }
  }, [initialText]);

  function renderBody() {
    if (request) {
      return (
        <AnswerView
          request={request}
          onRemove={removal => setRequest(applyRemoval(request, removal))}
          onSubmit={submitText}
        />
      );
    }
    return isValidText(text, MAX_SEARCH_LENGTH) ? (
      <MatchList text={text.trim()} center={center} onSubmit={submitText} />
    ) : (
      <SearchHome center={center} onSubmit={submitText} />
    );
  }

  return (
    <Screen
      headerContent={
        <View style={styles.field}>
          <SearchField
            label={t('search.field')}
            icon="sparkles-outline"
            value={text}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus={!initialText}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(text)}
          />
        </View>
      }
    >
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.sm } });
