import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const MIN_TABLET_WIDTH_DP = 600;

/**
 * Locks phones to portrait and leaves tablets free to rotate. The manifest's `screenOrientation`
 * cannot depend on the screen size, so the activity decides when it is created.
 */
const withAndroidPhonePortraitLock: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'phone-portrait-lock',
      comment: '//',
      src: modConfig.modResults.contents,
      anchor: /super\.onCreate\(/,
      offset: 1,
      newSrc: [
        `    if (resources.configuration.smallestScreenWidthDp < ${MIN_TABLET_WIDTH_DP}) {`,
        '      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT',
        '    }',
      ].join('\n'),
    }).contents;
    return modConfig;
  });

export default withAndroidPhonePortraitLock;
