import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useIsOnline } from '../../../services';
import { renderWithProviders } from '../../../testing';
import { CategoriesScreen } from './CategoriesScreen';

const mockRun = jest.fn();
const mockDocuments = {
  categories: [
    { id: 'pets', name: 'Pets', kind: 'expense', color: '#8B5CF6', icon: 'paw-print' },
    { id: 'salary', name: 'Salary', kind: 'income', color: '#8B5CF6', icon: 'briefcase' },
  ],
  tags: [],
};

jest.mock('../../../services', () => ({
  createId: () => 'new-id',
  useDocuments: (name) => mockDocuments[name],
  useIsCollectionLoaded: () => true,
  useIsOnline: jest.fn(),
  useOperation: (name) => ({ run: (input) => mockRun(name, input), isPending: false }),
  useSyncStatus: () => ({ isOnline: true }),
}));

const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

function renderScreen({ isOnline = true } = {}) {
  useIsOnline.mockReturnValue(isOnline);
  renderWithProviders(<CategoriesScreen />);
}

test('a new category takes the kind of the open tab and an unused colour', async () => {
  renderScreen();
  pressByRole('radio', 'Income');
  expect(screen.queryByText('Pets')).toBeNull();
  pressByRole('button', 'New category');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Interest');
  pressByRole('radio', 'Bank');
  pressByRole('button', 'Save');
  await waitFor(() =>
    expect(mockRun).toHaveBeenCalledWith('saveCategory', {
      categoryId: 'new-id',
      name: 'Interest',
      kind: 'income',
      color: '#6366F1',
      icon: 'landmark',
    }),
  );
});

test('offline, the editor says why it cannot save or delete', () => {
  renderScreen({ isOnline: false });
  pressByRole('button', 'Pets');
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete category' })).toBeDisabled();
});
