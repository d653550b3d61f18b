import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSignInStore } from '../stores/signIn';

/** Opens the share link that the user followed before signing in or signing up. */
export function usePendingLink(): void {
  const navigation = useNavigation();
  const token = useSignInStore(state => state.pendingLinkToken);

  useEffect(() => {
    if (token) {
      useSignInStore.setState({ pendingLinkToken: null });
      navigation.navigate('ShareLink', { token });
    }
  }, [navigation, token]);
}
