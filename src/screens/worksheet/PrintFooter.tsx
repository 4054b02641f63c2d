import { observer } from 'mobx-react-lite';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { getPicture } from '../../content/pictures';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { CollectionStore } from '../../stores/CollectionStore';
import { useStores } from '../../stores/useStores';

import type { LevelSelection } from './LevelSelection';

interface PrintFooterProps {
  readonly collection: CollectionStore;
  readonly selection: LevelSelection;
}

export const PrintFooter = observer(function PrintFooter({
  collection,
  selection,
}: PrintFooterProps): ReactElement {
  const { worksheets } = useStores();
  const { status } = worksheets;
  const levelIds = new Set(selection.levels.map((level) => level.id));
  const hasSelection = levelIds.size > 0;
  const idleLabel = hasSelection ? worksheetStrings.print : worksheetStrings.selectToPrint;
  return (
    <>
      {status === 'failed' && (
        <NoticeBanner
          tone="error"
          title={worksheetStrings.failedTitle}
          message={worksheetStrings.failedMessage}
        />
      )}
      <AdultButton
        icon={PrinterIcon}
        label={status === 'preparing' ? worksheetStrings.preparing : idleLabel}
        isBusy={status === 'preparing'}
        isDisabled={!hasSelection}
        onPress={() => worksheets.requestPrint(collection, levelIds, getPicture)}
      />
    </>
  );
});
