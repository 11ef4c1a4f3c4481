const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { createSampleHandler } = requireTypeScript('./sample-server/handler.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('smxd', 'wasm');

const handleSampleRequest = createSampleHandler(path.join(__dirname, 'public/samples'));
config.server.enhanceMiddleware = (handleMetroRequest) => (request, response, next) =>
  handleSampleRequest(request, response, () => handleMetroRequest(request, response, next));

module.exports = config;
