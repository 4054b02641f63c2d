import type { CaptureOutcome, CaptureRequest } from '../../src/services/SpeechListener';
import { FakeSpeechListener } from '../fakes/FakeSpeechListener';
import type { FakeSpeechSynthesizer } from '../fakes/FakeSpeechSynthesizer';

export type TranscriptSource = 'silence' | 'levelWord' | 'typedText';

/** Hears the transcript that is chosen in the control panel, in every capture. */
export class PanelSpeechListener extends FakeSpeechListener {
  transcriptSource: TranscriptSource = 'silence';
  typedText = 'banana';
  private levelWord = '';

  constructor(private readonly speechSynthesizer: FakeSpeechSynthesizer) {
    super();
  }

  override captureSpeech(request: CaptureRequest): Promise<CaptureOutcome> {
    // The request lists every word of the category. The level's word is the one spoken last.
    const { spokenTexts } = this.speechSynthesizer;
    const spokenWords = spokenTexts.filter((text) => request.contextualStrings.includes(text));
    this.levelWord = spokenWords.at(-1) ?? '';

    const transcript = this.getTranscript();
    if (transcript !== '') this.captureScripts = [{ finalTranscript: transcript }];
    return super.captureSpeech(request);
  }

  /** Also applies to the capture that is open now. */
  selectTranscriptSource(transcriptSource: TranscriptSource): void {
    this.transcriptSource = transcriptSource;
    this.captureScripts = [];
    const transcript = this.getTranscript();
    if (transcript !== '') this.emitTranscript(transcript);
  }

  /** Applies from the next capture, so that a half-typed word is not heard. */
  setTypedText(typedText: string): void {
    this.typedText = typedText;
    this.transcriptSource = 'typedText';
  }

  private getTranscript(): string {
    if (this.transcriptSource === 'silence') return '';
    return this.transcriptSource === 'levelWord' ? this.levelWord : this.typedText;
  }
}
