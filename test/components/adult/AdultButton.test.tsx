import { fireEvent, render, screen } from '@testing-library/react-native';

import { AdultButton } from '../../../src/components/adult/AdultButton';

describe.each(['primary', 'secondary'] as const)('a %s button', (variant) => {
  test('calls onPress without the touch event', () => {
    const onPress = jest.fn();
    render(<AdultButton variant={variant} label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %j', (stateProps) => {
    const onPress = jest.fn();
    render(<AdultButton variant={variant} label="Save" onPress={onPress} {...stateProps} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
