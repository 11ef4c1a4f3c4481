// Serves the exported preview and the sample server to the e2e suite.
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { createSampleHandler } from './sample-server/handler';

const EXPORT_DIRECTORY = path.join(__dirname, 'dist');

const handleSampleRequest = createSampleHandler(path.join(EXPORT_DIRECTORY, 'samples'));
const handleFileRequest = sirv(EXPORT_DIRECTORY, { single: true });

createServer((request, response) =>
  handleSampleRequest(request, response, () => handleFileRequest(request, response)),
).listen(Number(process.argv[2]), '127.0.0.1');
