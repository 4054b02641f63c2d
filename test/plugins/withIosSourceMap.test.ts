import { readFileSync } from 'node:fs';

import withIosSourceMap from '../../plugins/withIosSourceMap';

test('sets SOURCEMAP_FILE to a path outside the app bundle in Release builds', async () => {
  const config = withIosSourceMap({ name: 'app', slug: 'app' });
  const xcodeProject = { addBuildProperty: jest.fn() };

  await config.mods.ios.xcodeproj({ ...config, modRequest: {}, modResults: xcodeProject });

  expect(xcodeProject.addBuildProperty).toHaveBeenCalledWith(
    'SOURCEMAP_FILE',
    expect.stringContaining('$(DERIVED_FILE_DIR)/'),
    'Release',
  );
});

test("the installed React Native's Xcode script reads SOURCEMAP_FILE", () => {
  const script = readFileSync('node_modules/react-native/scripts/react-native-xcode.sh', 'utf8');

  expect(script).toMatch(/"\$SOURCEMAP_FILE" \]\]; then\s+EMIT_SOURCEMAP=true/);
});
