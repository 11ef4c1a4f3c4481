import type { LicenceList } from '@/about/licence-list';

import { unwrapText, type Credit } from './licence-text';

/** Sorts by name and stores each distinct text once. Versions of one package share an entry. */
export function createLicenceList(credits: Credit[]): LicenceList {
  const names = [...new Set(credits.map(({ name }) => name))].sort((first, second) =>
    first.localeCompare(second, 'en'),
  );
  const texts: string[] = [];
  const entries = names.map((name) => {
    const versions = credits.filter((credit) => credit.name === name);
    const text = [...new Set(versions.map((version) => unwrapText(version.text)))].join('\n\n');
    if (!texts.includes(text)) texts.push(text);
    const licence = [...new Set(versions.map((version) => version.licence))].join(' AND ');
    return { name, licence, textIndex: texts.indexOf(text) };
  });
  return { entries, texts };
}
