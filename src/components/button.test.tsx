import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';

jest.mock('@/hooks/use-is-offline', () => ({ useIsOffline: () => false }));

it('ignores a press while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

it('stays enabled while loading, so that it keeps the focus', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { busy: true })).toBeEnabled();
});
