import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { pressButton } from '../../test/renderApp';

test('"Try again" renders the children again after an error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
