import { render, screen } from '@testing-library/react-native';
import { TextField } from './TextField';

test('a multiline field leaves scrolling to the form, which keeps it above the keyboard', () => {
  render(<TextField label="Notes" multiline value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});
