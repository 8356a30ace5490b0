import { createFakeServices } from '@test/fakes/create-fake-services';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesProvider } from '@/services/services-context';

import { AppTextInput } from './AppTextInput';
import { IsInSheetContext } from './SheetHost';

const services = createFakeServices();

function SheetContent({ value }) {
  return (
    <ServicesProvider services={services}>
      <IsInSheetContext value>
        <AppTextInput label="Name" value={value} />
      </IsInSheetContext>
    </ServicesProvider>
  );
}

describe('in a sheet', () => {
  test('shows typed text before the portal delivers the new value', () => {
    render(<SheetContent value="Di" />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Dig');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dig');
  });

  test('a new value replaces the typed text', () => {
    render(<SheetContent value="Di" />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Dig');

    screen.rerender(<SheetContent value="" />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
