import type { ReactElement } from 'react';

import { removeOwnership, resetDevice } from '../devicePersistence';
import type { PreviewServices } from '../services/createPreviewServices';

import { DeviceFieldMenu } from './DeviceFieldMenu';
import { deviceFields, storeFields } from './deviceFields';
import { OutputSection } from './OutputSection';
import { SpeechSection } from './SpeechSection';
import { usePeriodicRefresh } from './usePeriodicRefresh';

interface Props {
  readonly services: PreviewServices;
}

export function ControlPanel({ services }: Props): ReactElement {
  const { appLifecycle, billing, speechListener } = services;
  const refreshPanel = usePeriodicRefresh();

  return (
    <div onChange={refreshPanel}>
      <SpeechSection speechListener={speechListener} />
      <OutputSection services={services} />
      <section>
        <h2>Simulated device</h2>
        {deviceFields.map((field) => (
          <DeviceFieldMenu key={field.key} services={services} field={field} />
        ))}
        <div className="row">
          <button
            aria-pressed={!appLifecycle.isForeground}
            onClick={() => appLifecycle.setForeground(!appLifecycle.isForeground)}
          >
            In background
          </button>
          <button onClick={() => location.reload()}>Restart app</button>
          <button onClick={() => resetDevice(services)}>Erase device</button>
        </div>
      </section>
      <section>
        <h2>Simulated app store</h2>
        {storeFields.map((field) => (
          <DeviceFieldMenu key={field.key} services={services} field={field} />
        ))}
        <div className="row">
          <button onClick={() => billing.approvePurchase()}>
            {billing.ownership === 'pending' ? 'Approve the purchase' : 'Grant ownership'}
          </button>
          <button onClick={() => removeOwnership(services)}>Remove ownership</button>
        </div>
      </section>
    </div>
  );
}
