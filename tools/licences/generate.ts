// Writes the list that the Open-source licences screen shows.
import { writeFileSync } from 'node:fs';

import { LICENCE_LIST_PATH, listShippedLicences } from './shipped-licences';

const list = listShippedLicences();
writeFileSync(LICENCE_LIST_PATH, `${JSON.stringify(list, null, 1)}\n`);
console.log(`${LICENCE_LIST_PATH}: ${list.entries.length} entries, ${list.texts.length} texts`);
