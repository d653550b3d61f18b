/**
 * `privacyEvidence.json` maps the first words of each sentence of the Privacy screen and the
 * onboarding promise to the tests that keep it true. Null marks a disclosure that promises nothing.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { privacy } from '../server/hereabouts/legal.json';
import { auth } from '../src/i18n/en/auth';
import { onboarding } from '../src/i18n/en/onboarding';
import evidence from './privacyEvidence.json';

const KEY_WORD_COUNT = 6;
const TEST_FILE_PATTERN = /(test_\w+\.py|\.test\.tsx?)$/;

const readFile = (path: string) =>
  readFileSync(join(__dirname, '..', path), 'utf8');

function listSentenceKeys(): string[] {
  return [
    privacy.summary,
    auth.locationMessage,
    auth.locationPrivacy,
    onboarding.tour.activeCheckins.message,
    ...privacy.sections.flatMap(({ paragraphs }) => paragraphs),
  ]
    .flatMap(text => text.replace(/\.$/, '').split('. '))
    .map(sentence => sentence.split(' ').slice(0, KEY_WORD_COUNT).join(' '));
}

function readTestSources(directory: string): string[] {
  return readdirSync(join(__dirname, '..', directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(path => TEST_FILE_PATTERN.test(path))
    .map(path => readFile(join(directory, path)));
}

test('every sentence has an entry in privacyEvidence.json', () => {
  expect(Object.keys(evidence).sort()).toEqual(listSentenceKeys().sort());
});

test('every test that privacyEvidence.json names exists', () => {
  const sources = ['server/tests', 'src', 'test']
    .flatMap(readTestSources)
    .join();
  const names = Object.values(evidence).flatMap(testNames => testNames ?? []);

  expect(names.filter(name => !sources.includes(name))).toEqual([]);
});

test('the app requests no background location', () => {
  expect(readFile('android/app/src/main/AndroidManifest.xml')).not.toMatch(
    /BACKGROUND_LOCATION|FOREGROUND_SERVICE_LOCATION/,
  );
  expect(readFile('ios/Hereabouts/Info.plist')).not.toContain(
    '<string>location</string>',
  );
});

test('the app depends on no advertising or analytics library', () => {
  const pattern =
    /\bads?\b|admob|adjust|amplitude|analytics|appsflyer|fbsdk|firebase|mixpanel|posthog|segment|sentry|track/;

  expect(Object.keys(dependencies).filter(name => pattern.test(name))).toEqual(
    [],
  );
});
