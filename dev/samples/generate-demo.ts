// Regenerates assets/demo.smxd: npm run build:wasm && npx tsx dev/samples/generate-demo.ts
import path from 'node:path';

import { createAnalyzer } from '../../tools/media/pack/create-analyzer';
import { writePackageFile } from '../../tools/media/pack/write-package-file';
import { createPackageContent } from './object-mix';
import { composeDemo } from './works/object-works';

const outputPath = path.join(__dirname, '../../assets/demo.smxd');
void writePackageFile(createPackageContent(composeDemo()), outputPath, { analyzer: createAnalyzer() });
