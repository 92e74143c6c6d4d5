import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SearchField } from './SearchField';

async function renderSearchField() {
  const onSearch = jest.fn();
  render(<SearchField label="Search" onSearch={onSearch} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return onSearch;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('nothing is searched before the user types', async () => {
  expect(await renderSearchField()).not.toHaveBeenCalled();
});

test('consecutive keystrokes give one search for the trimmed text', async () => {
  const onSearch = await renderSearchField();

  fireEvent.changeText(screen.getByLabelText('Search'), 'Pri');
  fireEvent.changeText(screen.getByLabelText('Search'), 'Priya ');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onSearch.mock.calls).toEqual([['Priya']]);
});
