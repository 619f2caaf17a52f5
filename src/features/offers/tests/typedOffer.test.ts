import { parseTypedDate } from '../domain/typedDate';
import { typedOfferSchema } from '../domain/typedOffer';

const schema = typedOfferSchema({
  badDate: 'bad date',
  noTrade: 'no trade',
  noAmount: 'no amount',
});

function read(fields) {
  return schema.safeParse({
    contractor: 'Tiler',
    date: '07/01/2027',
    trades: ['tiling'],
    pricing: 'byTrade',
    vatPercent: '0',
    amounts: { tiling: '1000' },
    lumpSum: '',
    note: '',
    ...fields,
  });
}

it.each([
  ['20', '1 200,00'],
  ['10', '1100'],
  ['5.5', '1055'],
])('stores an amount typed with %s%% VAT without it', (vatPercent, tiling) => {
  expect(read({ vatPercent, amounts: { tiling } }).data.amounts).toEqual({
    tiling: 1000,
  });
});

it('takes the VAT off a lump sum', () => {
  expect(
    read({ pricing: 'lumpSum', vatPercent: '10', lumpSum: '5000' }).data
      .lumpSum,
  ).toBe(4545.45);
});

it('ignores what was typed for a trade that is no longer ticked', () => {
  expect(
    read({ amounts: { tiling: '1000', roof: 'oops' } }).data.amounts,
  ).toEqual({ tiling: 1000 });
});

it('refuses an offer with no amount', () => {
  expect(read({ amounts: { tiling: '' } }).error.issues).toMatchObject([
    { message: 'no amount' },
  ]);
});

it.each([
  '07/01/2027',
  '7/1/27',
  '07.01.2027',
  ' 7-1-2027 ',
  '07012027',
  '2027-01-07',
])('reads "%s" as 7 January', typed => {
  expect(parseTypedDate(typed)).toBe('2027-01-07');
});

it.each(['01/31/2027', '30/02/2027', '7/1', 'soon', ''])(
  'refuses the date "%s"',
  date => {
    expect(read({ date }).error.issues).toMatchObject([
      { message: 'bad date' },
    ]);
  },
);
