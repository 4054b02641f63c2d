import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withPodfile,
} from 'expo/config-plugins';

const RUNTIME_PACKAGE = 'com.google.android.datatransport.runtime';

// Without TransportBackendDiscovery, DataTransport finds no backend and drops each event. The
// other two components would run its uploads.
const REMOVED_SERVICE_NAMES = [
  `${RUNTIME_PACKAGE}.backends.TransportBackendDiscovery`,
  `${RUNTIME_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const REMOVED_RECEIVER_NAMES = [
  `${RUNTIME_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** Returns `components` with one marker per name that tells the manifest merger to remove it. */
function addRemovalMarkers(
  components: readonly ManifestComponent[],
  names: readonly string[],
): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

const withoutAndroidDataTransport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service ?? [], REMOVED_SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], REMOVED_RECEIVER_NAMES);
    return modConfig;
  });

const withoutIosDataTransport: ConfigPlugin = (config) =>
  withPodfile(config, (modConfig) => {
    // mergeContents throws if the Podfile lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'disable-data-transport',
      comment: '#',
      src: modConfig.modResults.contents,
      anchor: /^\s*post_install do \|installer\|/,
      offset: 1,
      newSrc: [
        "    require_relative '../plugins/disable_data_transport'",
        '    disable_data_transport(installer.sandbox.root)',
      ].join('\n'),
    }).contents;
    return modConfig;
  });

/**
 * ML Kit uploads usage metrics with a per-installation id and has no opt-out. This plugin disables
 * DataTransport, the library that carries them. Remove it once ML Kit has an opt-out.
 */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withoutIosDataTransport(withoutAndroidDataTransport(config));

export default withoutMlKitMetrics;
