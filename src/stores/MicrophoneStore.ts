import {
  getMicrophoneStatus,
  type MicrophonePermission,
  type MicrophoneStatus,
  type RecognitionAvailability,
} from '../domain/speech/microphone';
import type { SpeechListener } from '../services/SpeechListener';

import { resolveOrFallback, STATUS_TIMEOUT_MS } from './async/resolveOrFallback';
import { makeStoreObservable } from './makeStoreObservable';
import type { SettingsStore } from './SettingsStore';

/** Whether the app can listen. If the platform does not answer, the last known status stays. */
export class MicrophoneStore {
  availability: RecognitionAvailability = 'available';
  /** True if the latest permission prompt or speech pack dialog could not be shown. */
  hasRequestFailed = false;
  private wasSetupOffered = false;

  constructor(
    private readonly listener: SpeechListener,
    private readonly settings: SettingsStore,
  ) {
    makeStoreObservable(this);
  }

  get status(): MicrophoneStatus {
    return getMicrophoneStatus(this.settings.values.micPermission, this.availability);
  }

  /** False when levels skip the Speak stage. A level offers the setup once for each launch. */
  get isSpeakStageEnabled(): boolean {
    const canOfferSetup = this.status === 'notAsked' && !this.wasSetupOffered;
    return this.settings.values.isSpeakingEnabled && (this.status === 'on' || canOfferSetup);
  }

  markSetupOffered(): void {
    this.wasSetupOffered = true;
  }

  async refreshStatus(): Promise<void> {
    await Promise.all([this.refreshPermission(), this.refreshAvailability()]);
  }

  requestPermission(): Promise<void> {
    return this.awaitRequest(this.listener.requestPermission());
  }

  downloadSpeechPack(): Promise<void> {
    return this.awaitRequest(this.listener.downloadSpeechPack());
  }

  dismissFailure(): void {
    this.hasRequestFailed = false;
  }

  private async refreshPermission(): Promise<void> {
    const permission = await this.listener.getPermission().catch(() => null);
    if (permission !== null) this.setPermission(permission);
  }

  private async refreshAvailability(): Promise<void> {
    const availability = await this.listener.getAvailability().catch(() => null);
    if (availability !== null) this.setAvailability(availability);
  }

  private async awaitRequest(request: Promise<unknown>): Promise<void> {
    this.dismissFailure();
    await request.catch(this.markRequestFailed);
    // Availability comes first, so that a stale value cannot make a new grant read as `on`.
    await resolveOrFallback(this.refreshAvailability(), STATUS_TIMEOUT_MS, null);
    await this.refreshPermission();
  }

  private markRequestFailed(): void {
    this.hasRequestFailed = true;
  }

  private setPermission(micPermission: MicrophonePermission): void {
    if (micPermission !== this.settings.values.micPermission) {
      this.settings.updateSettings({ micPermission });
    }
  }

  private setAvailability(availability: RecognitionAvailability): void {
    this.availability = availability;
  }
}
