import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { AdultButton } from '../../components/adult/AdultButton';
import { AdultText } from '../../components/adult/AdultText';
import { ConfirmationDialog } from '../../components/adult/ConfirmationDialog';
import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { Section } from '../../components/adult/Section';
import { settingsStrings } from '../../content/strings/settingsStrings';
import { useStores } from '../../stores/useStores';

const strings = settingsStrings.reset;

export function ResetSection(): ReactElement {
  const { progress } = useStores();
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle');

  const resetProgress = (): void => {
    progress.resetProgress();
    setStep('done');
  };

  return (
    <Section title={strings.title}>
      <AdultText variant="caption">{strings.caption}</AdultText>
      {step === 'done' ? (
        <NoticeBanner tone="success" message={strings.done} />
      ) : (
        <AdultButton
          variant="secondary"
          icon={TrashIcon}
          label={strings.label}
          onPress={() => setStep('confirming')}
        />
      )}
      {step === 'confirming' && (
        <ConfirmationDialog
          title={strings.dialogTitle}
          message={strings.dialogMessage}
          confirmLabel={strings.confirm}
          onConfirm={resetProgress}
          onCancel={() => setStep('idle')}
        />
      )}
    </Section>
  );
}
