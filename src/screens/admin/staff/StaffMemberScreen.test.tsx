import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffMemberScreen } from './StaffMemberScreen';

const MEMBER = {
  id: 'coach-1',
  role: 'coach',
  status: 'active',
  fullName: 'Sam Okafor',
  email: 'sam@example.com',
  mobile: '',
  assignments: [],
};

const renderMember = (overrides = {}, responses = {}) =>
  renderScreen(StaffMemberScreen, {
    profile: { role: 'admin' },
    params: { userId: MEMBER.id },
    responses: { 'GET /admin/staff/coach-1': { ...MEMBER, ...overrides }, ...responses },
  });

test('a member with a class cannot be deactivated, and the row says why', async () => {
  const assignment = { type: 'class', id: 'class-1', name: 'Dolphins', periodName: 'Term 1' };
  await renderMember({ assignments: [assignment] });

  expect(await screen.findByText(/give everything below to another coach/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deactivate/ })).toBeNull();
});

test.each([
  ['active', 'Deactivate', 'Deactivated'],
  ['deactivated', 'Reactivate', 'Reactivated'],
])('for a member who is %s, %s sends the reason', async (status, label, expectedToast) => {
  const operation = `POST /admin/staff/coach-1/${label.toLowerCase()}`;
  const { requests } = await renderMember({ status }, { [operation]: undefined });

  fireEvent.press(await screen.findByText(label));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Change of season');
  fireEvent.press(screen.getByLabelText(label));

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
  expect(requests).toContainEqual({ operation, body: { reason: 'Change of season' } });
});
