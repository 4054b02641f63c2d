import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { ControlPanel } from './panel/ControlPanel';
import type { PreviewServices } from './services/createPreviewServices';

export function showControlPanel(services: PreviewServices): void {
  // Inside the phone frame, the panel belongs to the outer page. Otherwise `parent` is `window`.
  const rootTag = window.parent.document.getElementById('panel');
  const Panel = (): ReactElement => <ControlPanel services={services} />;
  AppRegistry.registerComponent('panel', () => Panel);
  AppRegistry.runApplication('panel', { rootTag });
}
