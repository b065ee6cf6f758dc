import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, waitUntilIdle } from '@test/interactions';
import { insertMonthFixture } from '@test/monthFixture';
import { renderApp, setWindowSize, WINDOW_SIZES } from '@test/renderApp';

const BAR_LABEL = 'Wednesday 6 January: produced 1,128 pcs, waste 70 pcs';
const POINT_LABEL = 'Wednesday 6 January: 6.2% waste';
const CALENDAR_TOTALS = 'pcs: produced 1,128, waste 70, net yield 1,058, 6.2% waste';
const HIDDEN = { includeHiddenElements: true };

const openInsights = () => renderApp({ route: '/insights', seed: insertMonthFixture });

it.each([BAR_LABEL, POINT_LABEL])('shows the tooltip of "%s"', async (label) => {
  await openInsights();

  await pressButton(label);

  expect(screen.getByTestId('day-tooltip')).toHaveTextContent(
    'Wed 6 JanProduced1,128pcsWaste70pcsWaste %6.2%View day'
  );
});

it('says in the tooltip that a day has no batches', async () => {
  await openInsights();

  fireEvent.press(screen.getAllByRole('button', { name: /^Monday 4 January/ })[0]!);

  expect(screen.getByTestId('day-tooltip')).toHaveTextContent('Mon 4 JanNo pcs batchesView day');
});

it('highlights the selected day on both charts', async () => {
  await openInsights();

  await pressButton(BAR_LABEL);

  expect(screen.getAllByTestId('day-highlight')).toHaveLength(2);
});

it('moves the tooltip to the chart that was touched last', async () => {
  await openInsights();
  await pressButton(BAR_LABEL);

  await pressButton(POINT_LABEL);

  expect(screen.getAllByTestId('day-tooltip')).toHaveLength(1);
  expect(within(screen.getByLabelText('Daily waste %')).getByText('View day')).toBeOnTheScreen();
});

it.each([
  ['button', BAR_LABEL],
  ['button', "Hide this day's figures"],
  ['radio', '14 days'],
] as const)('closes the tooltip on a press of the %s "%s"', async (role, name) => {
  await openInsights();
  await pressButton(BAR_LABEL);

  await pressControl(role, name);

  expect(screen.queryByTestId('day-tooltip')).not.toBeOnTheScreen();
});

it('keeps the selected day when the window gains a second pane', async () => {
  await openInsights();
  await pressButton(BAR_LABEL);

  setWindowSize(WINDOW_SIZES.landscapeTablet);

  expect(screen.getByTestId('day-tooltip')).toHaveTextContent(/^Wed 6 Jan/);
});

it('opens the Calendar at the selected day from "View day"', async () => {
  const { getPathname } = await openInsights();
  await pressButton(BAR_LABEL);

  await pressButton('View day');

  expect(getPathname()).toBe('/calendar');
  expect(screen.getByLabelText(CALENDAR_TOTALS)).toBeOnTheScreen();
});

it('opens the Calendar from the screen reader action of a day', async () => {
  await openInsights();

  fireEvent(screen.getByLabelText(BAR_LABEL), 'accessibilityAction', {
    nativeEvent: { actionName: 'viewDay' },
  });
  await waitUntilIdle();

  expect(screen.getByLabelText(CALENDAR_TOTALS)).toBeOnTheScreen();
});

it.each(['produced-bar', 'waste-line'])('does not render the %s again on selection', async (id) => {
  await openInsights();
  // A render gives an element a new props object.
  const getProps = () => screen.getAllByTestId(id, HIDDEN)[0]!.props;
  const initialProps = getProps();

  await pressButton(BAR_LABEL);

  expect(getProps()).toBe(initialProps);
});
