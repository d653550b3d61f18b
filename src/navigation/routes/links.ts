import { LinkUnavailableScreen } from '../../screens/links/LinkUnavailableScreen';
import { OwnLinksScreen } from '../../screens/links/OwnLinksScreen';
import { ShareLinkScreen } from '../../screens/links/ShareLinkScreen';

export const linkScreens = {
  ShareLink: { screen: ShareLinkScreen, linking: 'l/:token' },
  LinkUnavailable: { screen: LinkUnavailableScreen, linking: 'unavailable' },
  OwnLinks: { screen: OwnLinksScreen, linking: 'links' },
};
