import { fireEvent, render, screen } from '@testing-library/react-native';
import { LevelHistoryChart } from './LevelHistoryChart';

function renderChart(dates) {
  const history = dates.map((date, rank) => ({
    assessmentId: `assessment-${rank}`,
    levelName: `Level ${rank + 1}`,
    rank,
    date,
  }));
  render(<LevelHistoryChart firstName="Anika" history={history} tone="water_polo" />);
  const plot = screen.queryByTestId('level-plot');
  if (plot) fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 200 } } });
  return screen.queryAllByTestId('level-point').map(({ props }) => ({ x: props.cx, y: props.cy }));
}

test('with no point, it says when the chart starts', () => {
  renderChart([]);

  expect(screen.getByText(/The chart starts when the coach chooses/)).toBeOnTheScreen();
});

test('one point is drawn with its date', () => {
  expect(renderChart(['2027-02-09'])).toEqual([{ x: 32, y: 19 }]);
  expect(screen.getByText('Feb 2027')).toBeOnTheScreen();
});

test('a promotion on the day of the placement is drawn higher and to the right', () => {
  const [placement, promotion] = renderChart(['2027-02-09', '2027-02-09']);

  expect(promotion.x).toBeGreaterThan(placement.x);
  expect(promotion.y).toBeLessThan(placement.y);
});

test('of many points, the latest is labelled and no labels overlap', () => {
  const points = renderChart(
    ['2022', '2023', '2024', '2025', '2026', '2027'].map((year) => `${year}-02-09`),
  );

  expect(points).toHaveLength(6);
  expect(screen.getAllByText(/^Feb/).map(({ props }) => props.children)).toEqual([
    'Feb 2024',
    'Feb 2027',
  ]);
});
