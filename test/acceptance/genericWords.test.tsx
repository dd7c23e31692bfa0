import { addFollowedMeals } from '../followedMeals';
import { aPhone } from '../aPhone';
import { control, openApp } from '../screens';

describe('5. Generic words', () => {
  beforeEach(async () => {
    const phone = await aPhone();
    addFollowedMeals(phone.diary, [
      ['sauce', [6, 6, 6, 6, 6, 6]],
      ['soy sauce', [4, 4, 4, 4, 4, 4]],
    ]);
    await openApp(phone, '/patterns');
  });

  it('gives sauce no verdict', () => {
    expect(control(/^sauce/)).toHaveTextContent(/no verdict/);
  });

  it('gives soy sauce a verdict', () => {
    expect(control(/^soy sauce/)).toHaveTextContent(/fine so far/);
  });
});
