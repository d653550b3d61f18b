import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';

export const nativeSharing: Sharing = {
  copyText: text => Clipboard.setString(text),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile(url, type) {
    await Share.open({ url, type, failOnCancel: false });
  },
  openUrl: url => Linking.openURL(url),
  openDirections({ lat, lng }, title) {
    // Parentheses delimit the label of a geo URI.
    const label = encodeURIComponent(title.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  },
};
