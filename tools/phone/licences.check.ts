import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import type { LicenceList } from '@/about/licence-list';

import { LICENCE_LIST_PATH, listShippedLicences } from '../licences/shipped-licences';

const shipped = listShippedLicences();
const listed: LicenceList = JSON.parse(readFileSync(LICENCE_LIST_PATH, 'utf8'));

function findText({ entries, texts }: LicenceList, name: string): string | undefined {
  const entry = entries.find((candidate) => candidate.name === name);
  return entry && texts[entry.textIndex];
}

test('everything that ships is listed with its text (else run `npm run generate:licences`)', () => {
  const outdatedNames = shipped.entries
    .map(({ name }) => name)
    .filter((name) => findText(listed, name) !== findText(shipped, name));
  assert.deepEqual(outdatedNames, []);
});

test('nothing that ships is under the GPL family', () => {
  assert.deepEqual(
    shipped.entries.filter(({ licence }) => licence.includes('GPL')),
    [],
  );
});
