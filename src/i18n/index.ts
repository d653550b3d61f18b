// Hermes has no `Intl.PluralRules`, which i18next needs for plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { areas } from './en/areas';
import { auth, authErrors } from './en/auth';
import { camera, createPlace, photoErrors } from './en/createPlace';
import { chatErrors, chats } from './en/chats';
import { categories, common, commonErrors, tabs } from './en/common';
import { discover } from './en/discover';
import { importErrors, imports } from './en/imports';
import { legal } from './en/legal';
import { links } from './en/links';
import { listErrors, lists } from './en/lists';
import { map } from './en/map';
import { meetupErrors, meetups } from './en/meetups';
import { myMap } from './en/myMap';
import { notifications } from './en/notifications';
import { onboarding } from './en/onboarding';
import { outbox, outboxErrors } from './en/outbox';
import { people, peopleErrors } from './en/people';
import { place, placeErrors } from './en/place';
import { placePicker } from './en/placePicker';
import { planErrors, plans } from './en/plans';
import { privatePlace, privatePlaceErrors } from './en/privatePlace';
import { privateZones } from './en/privateZones';
import { purchaseErrors, purchases } from './en/purchases';
import { rankings } from './en/rankings';
import { safety } from './en/safety';
import { saveErrors, saves } from './en/saves';
import { search } from './en/search';
import { settings } from './en/settings';

/** Keyed by the API's error codes. */
export const errorMessages = {
  ...authErrors,
  ...chatErrors,
  ...commonErrors,
  ...importErrors,
  ...listErrors,
  ...meetupErrors,
  ...outboxErrors,
  ...peopleErrors,
  ...photoErrors,
  ...placeErrors,
  ...planErrors,
  ...privatePlaceErrors,
  ...purchaseErrors,
  ...saveErrors,
};

const translation = {
  areas,
  auth,
  camera,
  categories,
  chats,
  common,
  createPlace,
  discover,
  errors: errorMessages,
  imports,
  legal,
  links,
  lists,
  map,
  meetups,
  myMap,
  notifications,
  onboarding,
  outbox,
  people,
  place,
  placePicker,
  plans,
  privatePlace,
  privateZones,
  purchases,
  rankings,
  safety,
  saves,
  search,
  settings,
  tabs,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
