import type { ReactElement } from 'react';

import type { PanelSpeechListener, TranscriptSource } from '../services/PanelSpeechListener';

const sourceOptions: readonly { source: TranscriptSource; label: string }[] = [
  { source: 'levelWord', label: 'The right word' },
  { source: 'typedText', label: 'The typed text' },
  { source: 'silence', label: 'Silence' },
];

interface Props {
  readonly speechListener: PanelSpeechListener;
}

export function SpeechSection({ speechListener }: Props): ReactElement {
  return (
    <section>
      <h2>
        What the child says
        <span className="status" data-active={speechListener.isListening}>
          {speechListener.isListening ? 'Microphone open' : 'Microphone closed'}
        </span>
      </h2>
      <p>
        This preview does not use your microphone. Choose what the app hears, then tap the
        microphone in a level. Write with the mouse or a finger.
      </p>
      <div className="row">
        {sourceOptions.map(({ source, label }) => (
          <button
            key={source}
            aria-pressed={speechListener.transcriptSource === source}
            onClick={() => speechListener.selectTranscriptSource(source)}
          >
            {label}
          </button>
        ))}
      </div>
      <label>
        Typed transcript
        <input
          value={speechListener.typedText}
          onChange={(event) => speechListener.setTypedText(event.target.value)}
          onKeyDown={(event) => {
            if (event.key === 'Enter') speechListener.selectTranscriptSource('typedText');
          }}
        />
      </label>
    </section>
  );
}
