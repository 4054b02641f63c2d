import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { Mascot } from '../../components/mascot/Mascot';
import { useStores } from '../../stores/useStores';

export const CheeringMascot = observer(function CheeringMascot({
  size,
}: {
  readonly size: number;
}): ReactElement {
  const { voice } = useStores();
  return <Mascot pose="cheering" isSpeaking={voice.isSpeaking} size={size} />;
});
