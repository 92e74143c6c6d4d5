import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NewsEditorScreen } from './NewsEditorScreen';

function renderEditor(pickedFileSize = 1000) {
  const file = {
    name: 'photo.jpg',
    uri: 'file:///photo.jpg',
    size: pickedFileSize,
    createFormData: () => new FormData(),
  };
  return renderScreen(NewsEditorScreen as ComponentType, {
    profile: { role: 'admin' },
    responses: {
      'GET /events': { items: [], nextCursor: null },
      'POST /admin/news/images': createProblem(422, 'not_an_image'),
    },
    configureDevice: (device) => jest.mocked(device.files.pickImage).mockResolvedValue(file),
  });
}

test('a formatting button applies to the selected words', async () => {
  await renderEditor();
  const input = screen.getByLabelText('Story');
  fireEvent.changeText(input, 'Bring two caps');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 6, end: 9 } } });

  fireEvent.press(screen.getByRole('button', { name: 'Bold' }));

  expect(input).toHaveDisplayValue('Bring **two** caps');
});

test('the story scrolls inside its fixed height', async () => {
  await renderEditor();

  expect(screen.getByLabelText('Story')).toHaveProp('scrollEnabled', true);
});

test('a photo over 10 MB is refused without an upload', async () => {
  const { requests } = await renderEditor(10 * 1024 * 1024 + 1);

  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByText('Choose a photo of 10 MB or less.')).toBeOnTheScreen();
  expect(requests.map((request) => request.operation)).not.toContain('POST /admin/news/images');
});

test('a file that the server refuses is explained at the field', async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByText(/isn't a photo we can use/)).toBeOnTheScreen();
});
