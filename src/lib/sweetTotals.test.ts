import { calculateSweetTotals } from './sweetTotals';

const PEDA = {
  sweetName: 'Peda',
  unit: 'pcs',
  quantityProduced: 200_000,
  totalWaste: 16_000,
} as const;

it('sums the batches of one sweet in one unit', () => {
  expect(calculateSweetTotals([PEDA, { ...PEDA, totalWaste: 0 }])).toMatchObject([
    { sweetName: 'Peda', batchCount: 2, produced: 400_000, wastePermille: 40 },
  ]);
});

it('keeps the units of one sweet apart', () => {
  const totals = calculateSweetTotals([
    PEDA,
    { ...PEDA, unit: 'kg', quantityProduced: 10_000, totalWaste: 1000 },
  ]);

  expect(totals).toMatchObject([
    { unit: 'kg', wastePermille: 100 },
    { unit: 'pcs', wastePermille: 80 },
  ]);
});

it('sorts by name, ignoring case and accents', () => {
  const batches = ['Peda', 'Éclair', 'barfi'].map((sweetName) => ({ ...PEDA, sweetName }));

  const names = calculateSweetTotals(batches).map((totals) => totals.sweetName);

  expect(names).toEqual(['barfi', 'Éclair', 'Peda']);
});
