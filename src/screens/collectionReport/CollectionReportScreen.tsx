import type { ReactElement } from 'react';

import { AdultScreen } from '../../components/adult/AdultScreen';
import { LevelGrid } from '../../components/adult/LevelGrid';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import { ReportHeader } from './ReportHeader';
import { SampleCell } from './SampleCell';

const MIN_CHARACTER_CELL_WIDTH = 100;
const MIN_WORD_CELL_WIDTH = 150;

interface CollectionReportScreenProps {
  readonly collection: CollectionStore;
}

export function CollectionReportScreen({ collection }: CollectionReportScreenProps): ReactElement {
  const { navigation } = useStores();
  const { name, levels } = collection.content;
  const hasWords = levels.some(({ kind }) => kind !== 'letter' && kind !== 'number');
  return (
    <AdultScreen title={name} onBack={navigation.goBack}>
      <LevelGrid
        levels={levels}
        minCellWidth={hasWords ? MIN_WORD_CELL_WIDTH : MIN_CHARACTER_CELL_WIDTH}
        renderLevel={(level) => <SampleCell level={level} collection={collection} />}
        header={<ReportHeader collection={collection} />}
      />
    </AdultScreen>
  );
}
