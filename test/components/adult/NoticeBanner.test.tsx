import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NoticeBanner } from '../../../src/components/adult/NoticeBanner';

test('announces each message to a screen reader once', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<NoticeBanner tone="error" message="Not saved" />);

  screen.rerender(<NoticeBanner tone="error" message="Not saved" />);
  screen.rerender(<NoticeBanner tone="success" message="Saved" />);

  expect(announce.mock.calls).toEqual([['Not saved'], ['Saved']]);
});
