import withoutMlKitMetrics from '../../plugins/withoutMlKitMetrics';

import { applySourceMod } from './applySourceMod';

const podfile = `target 'App' do
  post_install do |installer|
    react_native_post_install(installer)
  end
end`;

function patchPodfile(contents) {
  return applySourceMod(withoutMlKitMetrics, { platform: 'ios', modName: 'podfile' }, contents);
}

test('disables DataTransport inside the post_install hook', async () => {
  expect(await patchPodfile(podfile)).toMatch(
    /post_install do.*disable_data_transport\(installer\.sandbox\.root\).*react_native_post_install/s,
  );
});

test('leaves a patched Podfile unchanged', async () => {
  const patchedPodfile = await patchPodfile(podfile);

  expect(await patchPodfile(patchedPodfile)).toBe(patchedPodfile);
});

test('fails the prebuild when the Podfile has no post_install hook', async () => {
  await expect(patchPodfile("target 'App' do\nend")).rejects.toThrow('post_install');
});
