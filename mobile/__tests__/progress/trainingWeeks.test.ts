import { listTrainingWeeks } from '../../src/utils/trainingWeeks';

test('heatmap weeks start on Monday and end at the current date', () => {
  const recent_days = [
    { date: '2027-01-03', attendance_count: 2 },
    { date: '2027-01-04', attendance_count: 1 },
  ];

  expect(listTrainingWeeks({ current_date: '2027-01-05', recent_days }, 2)).toEqual([
    { startDate: '2026-12-28', dailyCounts: [0, 0, 0, 0, 0, 0, 2] },
    { startDate: '2027-01-04', dailyCounts: [1, 0] },
  ]);
});
