import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Sheet } from '../../../src/components/sheet/Sheet';
import { SheetLockProvider } from '../../../src/components/sheet/SheetLock';
import { i18n } from '../../../src/i18n';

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
