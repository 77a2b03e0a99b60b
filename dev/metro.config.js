const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Metro cannot bundle sqlite-wasm, so the preview's worker loads it as static files.
const sqlitePackageDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));
for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  fs.cpSync(
    path.join(sqlitePackageDirectory, 'sqlite-wasm/jswasm', fileName),
    path.join(__dirname, 'public/sqlite', fileName),
  );
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// The development bundle for the browser also holds the device adapters, and expo-sqlite imports a .wasm file.
config.resolver.assetExts.push('wasm');

module.exports = config;
