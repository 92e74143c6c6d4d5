import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { AssessmentScreen } from './AssessmentScreen';

const SAVE_OPERATION = 'POST /children/child-1/assessments';

const RECORD = {
  child: { id: 'child-1', firstName: 'Anika', lastName: 'Nair', age: 14, hasMedicalNotes: true },
  currentLevelId: 'junior',
  nextLevelId: 'intermediate',
  levels: [
    { id: 'foundations', name: 'Foundations', programName: 'Water polo', skills: [] },
    {
      id: 'junior',
      name: 'Junior',
      programName: 'Water polo',
      skills: [
        { id: 'drives', name: 'Drives', achievedDate: '2027-02-09' },
        { id: 'lob', name: 'Lob shot', achievedDate: null },
      ],
    },
    { id: 'intermediate', name: 'Intermediate', programName: 'Water polo', skills: [] },
  ],
  notes: [],
};

async function renderAssessment({ record = RECORD, responses = {} } = {}) {
  const { requests } = await renderScreen(AssessmentScreen, {
    params: { childId: 'child-1', discipline: 'water_polo', suggestedLevelId: 'junior' },
    profile: { role: 'coach' },
    responses: {
      'GET /children/child-1/assessment-form': record,
      [SAVE_OPERATION]: null,
      ...responses,
    },
  });
  await screen.findByText('Anika Nair');
  const listSavedBodies = () =>
    requests.filter(({ operation }) => operation === SAVE_OPERATION).map(({ body }) => body);
  return { listSavedBodies };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('sends only the skills that the coach changed', async () => {
  const { listSavedBodies } = await renderAssessment();

  fireEvent.press(screen.getByText('Drives'));
  fireEvent.press(screen.getByText('Drives'));
  fireEvent.press(screen.getByText('Lob shot'));
  pressButton('Save assessment');

  await screen.findByText('Saved for Anika');
  expect(listSavedBodies()).toMatchObject([{ skills: [{ skillId: 'lob', isAchieved: true }] }]);
});

test("a child without a level is offered the class's level", async () => {
  const { listSavedBodies } = await renderAssessment({
    record: { ...RECORD, currentLevelId: null, nextLevelId: null },
  });

  pressButton('Save starting level');

  await screen.findByText('Saved for Anika');
  expect(listSavedBodies()).toMatchObject([{ levelId: 'junior' }]);
});

test('a lower level is worded as a change, not as moving up', async () => {
  await renderAssessment();

  pressButton('Choose another');
  fireEvent.press(screen.getByText('Foundations'));

  expect(screen.getByRole('button', { name: 'Save and change level' })).toBeOnTheScreen();
});

test('a retry after a failure keeps the note and reuses the ID', async () => {
  const { listSavedBodies } = await renderAssessment({
    responses: { [SAVE_OPERATION]: createProblem(500, 'internal_error') },
  });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Strong legs');
  pressButton('Save assessment');
  await screen.findByText(/Something went wrong/);

  pressButton('Save assessment');

  await waitFor(() => expect(listSavedBodies()).toHaveLength(2));
  expect(listSavedBodies()[1]).toMatchObject({ id: listSavedBodies()[0].id, note: 'Strong legs' });
});

test('outside the term, the safety details say why they are hidden', async () => {
  await renderAssessment({
    responses: {
      'GET /children/child-1/safety-details': createProblem(403, 'safety_details_outside_term'),
    },
  });

  fireEvent.press(screen.getByText('Medical note and contacts'));

  expect(await screen.findByText(/only during the term or camp/)).toBeOnTheScreen();
});
