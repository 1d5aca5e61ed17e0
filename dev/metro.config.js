const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const isolationHeaders = require('./isolation-headers.json');

// Metro can't bundle onnxruntime-web, so its files are served as they are.
const runtimeFolder = path.dirname(require.resolve('onnxruntime-web'));
for (const file of [
  'ort.wasm.min.js',
  'ort-wasm-simd-threaded.mjs',
  'ort-wasm-simd-threaded.wasm',
]) {
  cpSync(path.join(runtimeFolder, file), path.join(__dirname, 'public/vendor', file));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('onnx', 'wasm', 'woff2');

// An isolated page may use threads, which halve a cutout's time.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  response.setHeaders(new Headers(isolationHeaders));
  return middleware(request, response, next);
};

module.exports = config;
