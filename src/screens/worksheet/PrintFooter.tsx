import { observer } from 'mobx-react-lite';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import { useStores } from '../../stores/useStores';

interface PrintFooterProps {
  readonly hasSelection: boolean;
  readonly onPrint: () => void;
}

export const PrintFooter = observer(function PrintFooter({
  hasSelection,
  onPrint,
}: PrintFooterProps): ReactElement {
  const { status } = useStores().worksheets;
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
        onPress={onPrint}
      />
    </>
  );
});
