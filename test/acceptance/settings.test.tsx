import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it.each([
  ['Waste reasons: 4', ['Trimmings', 'Overcooking', 'Breakage', 'Other']],
  ['Ingredients: 6', ['Besan', 'Ghee', 'Mawa', 'Milk', 'Spices', 'Sugar']],
])('after a first launch, Settings lists "%s"', async (rowLabel, expectedNames) => {
  await renderApp();

  await pressButton('Settings');
  await pressButton(rowLabel);

  const rows = screen.getAllByRole('button', { name: /^Edit / });
  expect(rows.map((row) => row.props.accessibilityLabel.replace('Edit ', ''))).toEqual(
    expectedNames
  );
});
