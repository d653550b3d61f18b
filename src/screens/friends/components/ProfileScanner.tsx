import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { PermissionPrompt } from '../../../components/common/PermissionPrompt';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { usePermission } from '../../../hooks/usePermission';
import { useNative } from '../../../native/NativeCapabilities';
import { showToast } from '../../../stores/toasts';
import { fixedColors, radii } from '../../../styles/tokens';
import { parseProfileLink, parseShareToken } from '../../../utils/links';

export function ProfileScanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { QrScanner } = useNative();
  const permission = usePermission('camera');
  const { status } = permission;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const lastTextRef = useRef<string>(null);

  function handleScan(text: string) {
    // The scanner reports a code on every frame.
    if (text === lastTextRef.current) {
      return;
    }
    lastTextRef.current = text;
    const userId = parseProfileLink(text);
    const token = parseShareToken(text);
    if (token) {
      navigation.dispatch(StackActions.replace('ShareLink', { token }));
    } else if (userId) {
      navigation.dispatch(StackActions.replace('Profile', { userId }));
    } else {
      showToast({ kind: 'error', message: t('people.scanInvalid') });
    }
  }

  if (status && status !== 'granted') {
    return (
      <PermissionPrompt
        permission={permission}
        icon="camera"
        title={t('people.scanDeniedTitle')}
        message={t('people.scanDeniedMessage')}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {status && (
          <QrScanner isActive={isFocused && isAppActive} onScan={handleScan} />
        )}
        <View style={styles.frame} />
      </View>
      <AppText tone="textSecondary" isCentered>
        {t('people.scanHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.black,
  },
  frame: {
    position: 'absolute',
    inset: '18%',
    borderWidth: 3,
    borderColor: fixedColors.white,
    borderRadius: radii.card,
  },
});
