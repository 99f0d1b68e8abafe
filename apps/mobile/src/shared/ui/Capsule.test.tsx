import { render, screen } from '@testing-library/react-native';

import { Capsule } from './Capsule';

jest.mock('expo-glass-effect', () => ({
  ...jest.requireActual('expo-glass-effect'),
  isLiquidGlassAvailable: () => true,
  isGlassEffectAPIAvailable: () => true,
}));

test('a glass capsule passes its label to the native view', () => {
  render(<Capsule testID="capsule" aria-label="Credit: 30 s" />);
  expect(screen.getByTestId('capsule').props).toMatchObject({
    colorScheme: 'dark',
    accessibilityLabel: 'Credit: 30 s',
  });
});
