import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Sheet } from '../../../src/components/sheet/Sheet';
import { SheetLockProvider } from '../../../src/components/sheet/SheetLock';
import { i18n } from '../../../src/i18n';

jest.useFakeTimers();

function Sheets({ openTitle }: { openTitle: string }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetLockProvider>
        {['First', 'Second'].map(title => (
          <Sheet
            key={title}
            isOpen={title === openTitle}
            title={title}
            onClose={() => {}}
          />
        ))}
      </SheetLockProvider>
    </I18nextProvider>
  );
}

test('a sheet opens only after the previous one has hidden', async () => {
  await render(<Sheets openTitle="First" />);

  await screen.rerender(<Sheets openTitle="Second" />);

  expect(screen.queryByText('Second')).toBeNull();
  await screen.findByText('Second');
  expect(screen.queryByText('First')).toBeNull();
});

test('on iOS, a sheet opens only after the previous view controller is dismissed', async () => {
  await render(<Sheets openTitle="First" />);
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  const { onDismiss } = modal.props;
  await fireEvent(modal, 'show');

  await screen.rerender(<Sheets openTitle="Second" />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/First|Second/)).toBeNull();
  await act(onDismiss);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await render(<Sheets openTitle="" />);

  await screen.rerender(<Sheets openTitle="First" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
