import { render, screen } from '@testing-library/react-native';
import { Sheet } from '../../../src/components/sheet/Sheet';
import { SheetLockProvider } from '../../../src/components/sheet/SheetLock';

function Sheets({ openTitle }: { openTitle: string }) {
  return (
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
  );
}

test('a sheet opens only after the previous one has hidden', async () => {
  await render(<Sheets openTitle="First" />);

  await screen.rerender(<Sheets openTitle="Second" />);

  expect(screen.queryByText('Second')).toBeNull();
  await screen.findByText('Second');
  expect(screen.queryByText('First')).toBeNull();
});
