import createAppConfig from '../../app.config';

const ownerValues = {
  ios: { bundleIdentifier: 'test.publisher.ios' },
  android: { package: 'test.publisher.android' },
  extra: { privacyPolicyUrl: 'https://publisher.test/privacy' },
};

function createConfig(appVariant, config) {
  jest.replaceProperty(process, 'env', { ...process.env, APP_VARIANT: appVariant });
  return createAppConfig({ config });
}

test('a production build uses the values in app.json', () => {
  expect(createConfig('production', ownerValues)).toMatchObject(ownerValues);
});

test('a production build without app.json fails and names every missing value', () => {
  expect(() => createConfig('production', {})).toThrow(
    /ios\.bundleIdentifier.*android\.package.*extra\.privacyPolicyUrl/,
  );
});

test.each([
  ['ios.bundleIdentifier', { ios: { bundleIdentifier: '<your id>' } }],
  ['android.package', { android: { package: 'com.example.app' } }],
  ['extra.privacyPolicyUrl', { extra: { privacyPolicyUrl: 'http://publisher.test/privacy' } }],
])('a production build fails with an unusable %s', (key, invalidValue) => {
  expect(() => createConfig('production', { ...ownerValues, ...invalidValue })).toThrow(key);
});

test('a development build needs no app.json', () => {
  expect(createConfig(undefined, {}).android.package).toBe('com.example.kidsearlyliteracy');
});

test('any build with real identifiers needs the privacy policy', () => {
  expect(() => createConfig(undefined, { ...ownerValues, extra: {} })).toThrow('privacyPolicyUrl');
});
