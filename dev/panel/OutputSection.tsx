import type { ReactElement } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';

const MAX_UTTERANCE_COUNT = 20;

const linkLabels = { privacyPolicy: 'privacy policy', systemSettings: 'system settings' };

interface Props {
  readonly services: FakeServices;
}

export function OutputSection({ services }: Props): ReactElement {
  const latestUtterances = [...services.speechSynthesizer.utterances.entries()]
    .slice(-MAX_UTTERANCE_COUNT)
    .reverse();
  const latestLink = services.linkOpener.openedLinks.at(-1);

  return (
    <section>
      <h2>
        What the app said
        {latestLink && <span className="status">Last opened: {linkLabels[latestLink]}</span>}
      </h2>
      <ol aria-label="Spoken text, latest first">
        {latestUtterances.map(([index, { text, rate }]) => (
          <li key={index}>
            “{text}”{rate === 'slow' && ' (slowly)'}
          </li>
        ))}
      </ol>
    </section>
  );
}
