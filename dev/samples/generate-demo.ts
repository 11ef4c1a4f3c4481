// Regenerates assets/demo.smxd: npx tsx dev/samples/generate-demo.ts
import path from 'node:path';

import { writePackageFile } from '../../tools/media/pack/write-package-file';
import { createPackageContent } from './object-mix';
import { composeDemo } from './works/object-works';

void writePackageFile(createPackageContent(composeDemo()), path.join(__dirname, '../../assets/demo.smxd'));
