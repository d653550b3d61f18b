// The server renders the same file as web pages.
import documents from '../../../server/hereabouts/legal.json';

const credits = {
  title: 'Credits',
  summary: 'Hereabouts is built on other people’s open work.',
  sections: [
    {
      heading: 'City names and time zones',
      paragraphs: [
        'Town names are from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 license (creativecommons.org/licenses/by/4.0).',
        'Time zone boundaries are from Timezone Boundary Builder, © OpenStreetMap contributors, under the Open Database License (opendatacommons.org/licenses/odbl).',
      ],
    },
    {
      heading: 'Typeface',
      paragraphs: [
        'Plus Jakarta Sans, by the Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1.',
      ],
    },
    {
      heading: 'Icons',
      paragraphs: ['Ionicons, by Ionic, under the MIT license.'],
    },
  ],
} as const;

export const legal = {
  about: 'About',
  contact: 'Contact us',
  addressCopied: 'Email address copied',
  ...documents,
  credits,
} as const;
