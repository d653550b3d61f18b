import type { Page } from '@playwright/test';

import { getButton } from './device';

/** Presses `buttonName` and answers the file picker. `files` maps names to contents. */
export async function pickFiles(
  page: Page,
  files: Record<string, string>,
  buttonName = 'Choose files',
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export const TAKEOUT_LIST = [
  'Title,Note,URL',
  'Corner café,Try the cake,"https://www.google.com/maps/search/43.7712,11.2541"',
  'Nonna’s trattoria,,https://www.google.com/maps/place/Nonna/data=!1s0x132a5403bfe22ff5:0x2a',
  'Secret garden,Ring twice,http://maps.google.com/?cid=77',
].join('\n');

export const TRIP_KML = `<kml><Document><name>Florence trip</name>
<Placemark><name>Hilltop lookout</name><Point><coordinates>11.2650,43.7629</coordinates></Point></Placemark>
<Placemark><name>Rose garden</name><Point><coordinates>11.2440,43.7650</coordinates></Point></Placemark>
<Placemark><name>Market pizza</name><Point><coordinates>11.2800,43.7705</coordinates></Point></Placemark>
<Placemark><name>River walk</name><LineString/></Placemark>
</Document></kml>`;

export const AMBIGUOUS_CSV =
  'name,shop,lat,lng,date\nAnna,Book cellar,43.7745,11.2290,01/02/2024';
