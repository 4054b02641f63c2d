import type { LinkOpener } from '../../src/services/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedLinks: ('privacyPolicy' | 'systemSettings')[] = [];

  openPrivacyPolicy(): Promise<void> {
    this.openedLinks.push('privacyPolicy');
    return Promise.resolve();
  }

  openSystemSettings(): Promise<void> {
    this.openedLinks.push('systemSettings');
    return Promise.resolve();
  }
}
