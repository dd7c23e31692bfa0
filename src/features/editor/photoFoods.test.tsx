import { aStoredPhoto } from '@test/aStoredPhoto';
import { addMeal } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { savedMeals } from '@test/photoSteps';
import { openApp, settle, tap } from '@test/screens';
import { act, screen } from '@testing-library/react-native';
import { changeSettings } from '@/diary/settings';

const OFFER = /^Add (.+) from the photo$/;
const offeredFoods = () =>
  screen
    .queryAllByRole('button', { name: OFFER })
    .map((chip) => OFFER.exec(chip.props.accessibilityLabel)[1]);

async function aPhoneThatSends() {
  const phone = await aPhone();
  changeSettings(phone.diary, { cloudPhoto: true });
  return { phone, suggest: phone.services.remote.photoRead.suggest };
}

async function photographAMeal(phone) {
  await openApp(phone, '/meal/new');
  await tap('Take photo');
}

async function openMealToDescribe(phone, ...photoIds) {
  const photos = await Promise.all(photoIds.map((id) => aStoredPhoto(phone, id)));
  await openApp(phone, `/meal/${addMeal(phone.diary, '2026-03-10 12:00', '', { photos })}`);
}

describe('on the phone', () => {
  it('only the suggestion that is tapped is saved, with its source', async () => {
    const phone = await aPhone();
    phone.services.photoLabeller.sees('tableware', 'pizza', 'salad');
    await photographAMeal(phone);
    await tap('Add pizza from the photo');
    expect(offeredFoods()).toEqual(['salad']);
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([
      { text: 'pizza', foods: [{ name: 'pizza', source: 'photoSuggestion' }] },
    ]);
  });

  it('a meal to describe opens with its suggestions', async () => {
    const phone = await aPhone();
    phone.services.photoLabeller.sees('ramen');
    await openMealToDescribe(phone, 'one');

    expect(offeredFoods()).toEqual(['ramen']);
  });

  it('nothing is sent or offered with the first settings and no classifier', async () => {
    const phone = await aPhone();
    await photographAMeal(phone);

    expect(phone.services.remote.photoRead.suggest).not.toHaveBeenCalled();
    expect(screen.queryByText('In the photo')).toBeNull();
  });
});

describe('cloud reading', () => {
  it('suggests the foods of a photo that was just added', async () => {
    await photographAMeal((await aPhoneThatSends()).phone);

    expect(offeredFoods()).toEqual(['bibimbap', 'kimchi']);
  });

  it('sends nothing when a meal is merely opened', async () => {
    const { phone, suggest } = await aPhoneThatSends();
    await openMealToDescribe(phone, 'one');

    expect(suggest).not.toHaveBeenCalled();
  });

  it('sends only the photo that is asked about', async () => {
    const { phone, suggest } = await aPhoneThatSends();
    await openMealToDescribe(phone, 'one', 'two');
    await tap('Send photo 2 for suggestions');

    expect(suggest.mock.calls).toEqual([
      [btoa('two'), expect.objectContaining({ language: 'en' })],
    ]);
  });

  it('sends nothing when it is switched off while the copy is being made', async () => {
    const { phone, suggest } = await aPhoneThatSends();
    let finishCopy;
    phone.services.photos.shrink = () => new Promise((resolve) => (finishCopy = resolve));
    await photographAMeal(phone);
    act(() => changeSettings(phone.diary, { cloudPhoto: false }));
    finishCopy('copy');
    await settle();

    expect(suggest).not.toHaveBeenCalled();
  });

  it.each(['Remove photo 1', 'Close'])('is called off by %s', async (label) => {
    const { phone, suggest } = await aPhoneThatSends();
    suggest.mockReturnValue(new Promise(() => {}));
    await photographAMeal(phone);
    await tap(label);

    expect(suggest.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('shows no chips and no error when it fails', async () => {
    const { phone, suggest } = await aPhoneThatSends();
    suggest.mockRejectedValue(new Error('Bad gateway'));
    await photographAMeal(phone);

    expect(offeredFoods()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
