import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NoticeBanner } from '../../components/adult/NoticeBanner';
import { editorStrings } from '../../content/strings/wordListStrings';

/** Hidden while the keyboard is open, because together they leave no room for the rows. */
export function SaveFailureNotice(): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <NoticeBanner
      tone="error"
      title={editorStrings.saveFailedTitle}
      message={editorStrings.saveFailedMessage}
    />
  );
}
