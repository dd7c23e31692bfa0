import { spellingOffer } from './spellingOffer';

it('offers a listed food for a near miss', () => {
  expect(spellingOffer('bannana', [])).toBe('banana');
});

it('counts swapped letters as one slip', () => {
  expect(spellingOffer('chikcen', [])).toBe('chicken');
});

it('mends one word of a longer name', () => {
  expect(spellingOffer('brocoli quiche', [])).toBe('broccoli quiche');
});

it("offers the user's own food", () => {
  expect(spellingOffer('kachapuri', [{ name: 'khachapuri' }])).toBe('khachapuri');
});

it("offers the food's own name for a near miss of its alias", () => {
  expect(spellingOffer('aubergene', [{ name: 'eggplant', aliases: ['aubergine'] }])).toBe(
    'eggplant',
  );
});

it('offers a Korean food that is one key away', () => {
  expect(spellingOffer('김치찌걔', [{ name: '김치찌개' }])).toBe('김치찌개');
});

it('does not take beet for beef', () => {
  expect(spellingOffer('beet', [{ name: 'beef' }])).toBeUndefined();
});

it('does not take beet curry for beef curry', () => {
  expect(spellingOffer('beet curry', [{ name: 'beef curry' }])).toBeUndefined();
});

it('offers nothing for a name that the user already has', () => {
  expect(spellingOffer('bannana', [{ name: 'bannana' }])).toBeUndefined();
});

it('offers nothing for a dish unlike any other', () => {
  expect(spellingOffer('xacuti', [])).toBeUndefined();
});
