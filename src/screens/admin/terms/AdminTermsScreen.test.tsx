import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { renderScreen } from '../../../../test/renderScreen';
import { AdminTermsScreen } from './AdminTermsScreen';

function createTerm(name: string, status: string, startDate: string, endDate: string) {
  return { id: name, name, status, startDate, endDate, classCount: 0 };
}

test('the term nearest to today leads the upcoming and the finished terms', async () => {
  const terms = [
    createTerm('Term 3, 2027', 'upcoming', '2027-07-19', '2027-09-24'),
    createTerm('Term 2, 2027', 'upcoming', '2027-04-27', '2027-07-02'),
    createTerm('Term 4, 2026', 'finished', '2026-10-12', '2026-12-17'),
    createTerm('Term 3, 2026', 'finished', '2026-07-20', '2026-09-25'),
  ];
  await renderScreen(AdminTermsScreen as ComponentType, {
    profile: { role: 'admin' },
    responses: { 'GET /admin/terms': terms },
  });

  const names = (await screen.findAllByText(/^Term \d/)).map((text) => text.props.children);

  expect(names).toEqual(['Term 2, 2027', 'Term 3, 2027', 'Term 4, 2026', 'Term 3, 2026']);
});
