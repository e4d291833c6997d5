const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { describe, it } = require('node:test');

/** Expo Router 57 imports this font on Android from every navigator. Ginti never displays it. */
const ROUTER_FONT = 'MaterialSymbols_400Regular';

/** Reads a file that `npm run export:native` wrote. */
function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(`dist/${relativePath}`, 'utf8'));
}

describe('native bundles', () => {
  for (const platform of ['android', 'ios']) {
    it(`hold no development or test code on ${platform}`, () => {
      const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
      const { sources } = readExportedJson(`${bundle}.map`);

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench|src\/.*__tests__)\//.test(source)),
        [],
      );
    });
  }

  it("hold only the app's fonts and the router's", () => {
    const assets = Object.values(readExportedJson('assetmap.json'));
    const fontNames = assets.filter(({ type }) => /^[ot]tf$/.test(type)).map(({ name }) => name);

    assert.deepEqual(fontNames.sort(), [
      'Ionicons',
      'Manrope_500Medium',
      'Manrope_700Bold',
      'Manrope_800ExtraBold',
      ROUTER_FONT,
    ]);
  });
});
