import { screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { createProblem } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import { CampEditorScreen } from './offerings/CampEditorScreen';
import { ClassEditorScreen } from './offerings/ClassEditorScreen';
import { LevelEditorScreen } from './programs/LevelEditorScreen';
import { ProgramEditorScreen } from './programs/ProgramEditorScreen';

const PROGRAM = { id: 'polo', name: 'Water polo', discipline: 'water_polo', levels: [] };

test.each([
  ['class', ClassEditorScreen, {}, 'POST /admin/classes'],
  ['camp', CampEditorScreen, {}, 'POST /admin/camps'],
  ['program', ProgramEditorScreen, {}, 'POST /admin/programs'],
  ['level', LevelEditorScreen, { programId: 'polo' }, 'POST /admin/programs/polo/levels'],
])('retrying a new %s sends the same ID', async (recordName, Editor, params, operation) => {
  const sentIds: unknown[] = [];
  await renderScreen(Editor as ComponentType, {
    profile: { role: 'admin' },
    params,
    responses: {
      'GET /admin/programs': [PROGRAM],
      [operation]: ({ body }: { body: { id: unknown } }) => {
        sentIds.push(body.id);
        return createProblem(500, 'internal_error');
      },
    },
  });
  const findSaveButton = () =>
    screen.findByRole('button', { name: `Save ${recordName}`, busy: false });

  await userEvent.press(await findSaveButton());
  await userEvent.press(await findSaveButton());

  expect(sentIds).toEqual([expect.any(String), sentIds[0]]);
});
