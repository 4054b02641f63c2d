import { render, screen } from '@testing-library/react-native';

import { LetterTile } from '../../src/components/LetterTile';
import { accents } from '../../src/components/theme';

test('prints an initial that has no glyph in the heading font', () => {
  render(<LetterTile text="école" accent={accents.blue} size={64} />);

  expect(screen.getByText('É')).toBeOnTheScreen();
});

test('skips an emoji before the first letter', () => {
  render(<LetterTile text={'\u{1F392} école'} accent={accents.blue} size={64} />);

  expect(screen.getByText('É')).toBeOnTheScreen();
});
