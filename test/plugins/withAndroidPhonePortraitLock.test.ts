import withAndroidPhonePortraitLock from '../../plugins/withAndroidPhonePortraitLock';

import { applySourceMod } from './applySourceMod';

function patchMainActivity(contents) {
  const mod = { platform: 'android', modName: 'mainActivity' };
  return applySourceMod(withAndroidPhonePortraitLock, mod, contents);
}

test('requests portrait below the tablet width once the activity is created', async () => {
  const source = await patchMainActivity('override fun onCreate() {\n  super.onCreate(null)\n}');

  expect(source).toMatch(/super\.onCreate.*smallestScreenWidthDp < 600.*ORIENTATION_PORTRAIT/s);
});

test('fails the prebuild when the activity has no onCreate', async () => {
  await expect(patchMainActivity('class MainActivity')).rejects.toThrow('onCreate');
});
