import { runInAction } from 'mobx';

import type { LinkOpener } from '../../services/LinkOpener';
import { makeStoreObservable } from '../makeStoreObservable';

import type { NavigationStore } from './NavigationStore';

type LinkName = 'privacyPolicy' | 'systemSettings';

/** The only holder of `LinkOpener`. Each link asks its own gate question. */
export class ExternalLinkStore {
  /** The link that the device could not open on the latest request. */
  failedLinkName: LinkName | null = null;

  constructor(
    private readonly linkOpener: LinkOpener,
    private readonly navigation: NavigationStore,
  ) {
    makeStoreObservable(this);
  }

  requestPrivacyPolicy(): void {
    this.requestLink('privacyPolicy', () => this.linkOpener.openPrivacyPolicy());
  }

  requestSystemSettings(): void {
    this.requestLink('systemSettings', () => this.linkOpener.openSystemSettings());
  }

  dismissFailure(): void {
    this.failedLinkName = null;
  }

  private requestLink(linkName: LinkName, openLink: () => Promise<void>): void {
    this.navigation.openGate(() => {
      openLink().catch(() => runInAction(() => (this.failedLinkName = linkName)));
    });
  }
}
