import { Platform } from 'react-native';

/** Declares a `describe` block only in the Jest project of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
