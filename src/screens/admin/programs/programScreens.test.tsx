import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem, type MockResponses } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { AdminProgramScreen } from './AdminProgramScreen';
import { LevelEditorScreen } from './LevelEditorScreen';

const PROGRAM: Schema<'AdminProgram'> = {
  id: 'polo',
  name: 'Inter-school water polo',
  discipline: 'water_polo',
  stream: 'interschool',
  description: '',
  isTaxable: true,
  isArchived: false,
  levels: [
    {
      id: 'junior',
      name: 'Junior',
      isArchived: false,
      skills: [
        { id: 'lob', name: 'Lob shot' },
        { id: 'drive', name: 'Drives' },
      ],
    },
    { id: 'cadet', name: 'Cadet', isArchived: true, skills: [] },
    { id: 'senior', name: 'Senior', isArchived: false, skills: [] },
  ],
};

function createOptions(responses: MockResponses) {
  return {
    params: { programId: 'polo', levelId: 'junior' },
    responses: { 'GET /admin/programs': [PROGRAM], ...responses },
  };
}

test('a renamed and moved skill is saved with its ID', async () => {
  const saveLevel = jest.fn(() => ({ id: 'junior' }));
  await renderScreen(LevelEditorScreen, createOptions({ 'PUT /admin/levels/junior': saveLevel }));

  fireEvent.changeText(await screen.findByLabelText('Skill 1'), 'Lob');
  await pressButton('Reorder');
  await pressButton('Move Lob down');
  await pressButton('Save level');
  await screen.findByText('Level saved');

  const skills = [
    { id: 'drive', name: 'Drives' },
    { id: 'lob', name: 'Lob' },
  ];
  expect(saveLevel).toHaveBeenCalledWith(
    expect.objectContaining({ body: { name: 'Junior', skills } }),
  );
});

test("a skill's error is shown until the skills are edited", async () => {
  const errors = [{ field: 'skills.2.name', code: 'required' }];
  const problem = createProblem(422, 'validation_failed', { errors });
  await renderScreen(LevelEditorScreen, createOptions({ 'PUT /admin/levels/junior': problem }));
  await pressButton('Add a skill');

  await pressButton('Save level');
  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Skill 3'), 'Picks');
  expect(screen.queryByText('Please fill this in.')).not.toBeOnTheScreen();
});

test("a skill's error is shown when the level is saved while reordering", async () => {
  const errors = [{ field: 'skills.2.name', code: 'required' }];
  const problem = createProblem(422, 'validation_failed', { errors });
  await renderScreen(LevelEditorScreen, createOptions({ 'PUT /admin/levels/junior': problem }));
  await pressButton('Add a skill');
  await pressButton('Reorder');

  await pressButton('Save level');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('moving a level leaves an archived level at its index', async () => {
  const saveOrder = jest.fn();
  await renderScreen(
    AdminProgramScreen,
    createOptions({ 'PUT /admin/programs/polo/level-order': saveOrder }),
  );

  await pressButton('Reorder');
  await pressButton('Move Senior up');

  await waitFor(() =>
    expect(saveOrder).toHaveBeenCalledWith(
      expect.objectContaining({ body: { levelIds: ['senior', 'cadet', 'junior'] } }),
    ),
  );
});

test('a refusal to archive names the class that uses the program', async () => {
  const problem = createProblem(409, 'used_by_current_offering', {
    values: { offeringName: '15A Girls squad' },
  });
  await renderScreen(
    AdminProgramScreen,
    createOptions({ 'PUT /admin/programs/polo/archived': problem }),
  );

  await pressButton('Archive program');
  await pressButton('Archive');

  expect(await screen.findByText(/15A Girls squad still uses this/)).toBeOnTheScreen();
});
