import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { updateSettings } from '../../hooks';
import { renderWithProviders } from '../../testing';
import { BarChart, DonutChart, LineChart } from './index';

jest.mock('../../services', () => ({ useToday: () => '2027-03-15' }));

const SERIES = [{ key: 'amountMinor', label: 'Spent' }];
const GROUPS = [
  { id: '2027-02', label: 'Feb', amountMinor: 125000 },
  { id: '2027-03', label: 'Mar', amountMinor: -5500 },
];
const SLICES = GROUPS.map((group) => ({ ...group, color: '#8B5CF6' }));
const POINTS = GROUPS.map(({ id, amountMinor }) => ({ date: `${id}-01`, amountMinor }));

const CHARTS = [
  ['DonutChart', DonutChart, { slices: SLICES }, 'Chart. Feb: €1,250.00. Mar: -€55.00'],
  ['BarChart', BarChart, { groups: GROUPS }, 'Feb. Spent: €1,250.00'],
  ['LineChart', LineChart, { points: POINTS }, 'Chart. Spent: Feb 1 €1,250.00, Mar 1 -€55.00'],
];

function renderChart(Chart, chartProps) {
  renderWithProviders(
    <Chart testID="chart" label="Chart" currency="EUR" series={SERIES} {...chartProps} />,
  );
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

describe.each(CHARTS)('%s', (_name, Chart, chartProps, expectedText) => {
  test('has a text equivalent', () => {
    renderChart(Chart, chartProps);
    expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
  });

  test('masks amounts while hideAmounts is on', () => {
    updateSettings({ hideAmounts: true });
    renderChart(Chart, chartProps);
    expect(screen.getByLabelText(expectedText.replace(/-?€[\d,]+\.00/g, '••••'))).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/€|\dk"/);
  });
});

test('a bar group reports its press', async () => {
  const onPressGroup = jest.fn();
  renderChart(BarChart, { groups: GROUPS, onPressGroup });
  await userEvent.press(screen.getByRole('button', { name: /^Mar/ }));
  expect(onPressGroup).toHaveBeenCalledWith(GROUPS[1]);
});

test.each([
  [{ locationX: 160, locationY: 40 }, ['First quarter']],
  [{ locationX: 160, locationY: 160 }, ['Remainder']],
  [{ locationX: 90, locationY: 20 }, ['Remainder']],
  [{ locationX: 100, locationY: 100 }, []],
  [{ locationX: 2, locationY: 2 }, []],
])('a press on the donut at %j selects %j', (nativeEvent, expectedLabels) => {
  const onPressSlice = jest.fn();
  const slices = [
    { label: 'First quarter', amountMinor: 100, color: '#8B5CF6' },
    { label: 'Remainder', amountMinor: 300, color: '#16A34A' },
  ];
  renderChart(DonutChart, { slices, size: 200, onPressSlice });
  fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }), { nativeEvent });
  expect(onPressSlice.mock.calls.map(([{ label }]) => label)).toEqual(expectedLabels);
});
