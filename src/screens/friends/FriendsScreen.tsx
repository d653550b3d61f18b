import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { MAX_SEARCH_LENGTH } from '../../config/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../styles/tokens';
import { normalizeUsername } from '../../utils/username';
import { FriendList } from './components/FriendList';
import { UserSearchResults } from './components/UserSearchResults';

export function FriendsScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const username = useDebouncedValue(normalizeUsername(text));

  return (
    <Screen title={t('people.friends')}>
      <View style={styles.search}>
        <SearchField
          label={t('people.search')}
          value={text}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
        />
      </View>
      {username ? <UserSearchResults username={username} /> : <FriendList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
