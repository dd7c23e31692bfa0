import { namedSymptoms } from '@/i18n/stoolWords';
import { isWorthTellingADoctor, STOOL_COLOURS, SYMPTOM_KEYS } from './movement';
import { everySymptomOffered, firstSymptomsOffered, withTypedSymptoms } from './symptoms';

describe('typing a symptom', () => {
  const typing = (typed: string, chosen: string[] = [], used: string[] = []) =>
    withTypedSymptoms(chosen, typed, namedSymptoms(used));

  it('adds it after the chosen ones, without stray spaces', () => {
    expect(typing('  Back   ache ', ['gas'])).toEqual(['gas', 'Back ache']);
  });

  it('takes a list apart', () => {
    expect(typing('headache, dizzy;tired,')).toEqual(['headache', 'dizzy', 'tired']);
  });

  it('adds nothing for a blank field', () => {
    expect(typing(' , ', ['gas'])).toEqual(['gas']);
  });

  it.each([
    ['Blood', 'blood'],
    ['woke me', 'wokeMe'],
    ['피섞임', 'blood'],
    ['복통'.normalize('NFD'), 'pain'],
  ])('takes “%s” for the built-in symptom', (typed, key) => {
    expect(typing(typed)).toEqual([key]);
  });

  it('keeps the spelling that the diary already has', () => {
    expect(typing('Headache', [], ['headache'])).toEqual(['headache']);
  });

  it('never adds a symptom twice', () => {
    expect(typing('Gas, dizzy, Dizzy', ['gas'])).toEqual(['gas', 'dizzy']);
  });
});

describe('the symptoms on offer', () => {
  it('begin with six common ones', () => {
    expect(firstSymptomsOffered([], []).join()).toBe('pain,bloating,gas,urgency,straining,nausea');
  });

  it('make room for the ones that the user had lately', () => {
    expect(firstSymptomsOffered(['headache', 'mucus'], []).join()).toBe(
      'pain,bloating,gas,urgency,mucus,headache',
    );
  });

  it('always include what the entry has', () => {
    expect(firstSymptomsOffered([], ['blood', 'dizzy']).slice(-2)).toEqual(['blood', 'dizzy']);
  });

  it('hold no more than the last twelve typed ones', () => {
    const typed = Array.from({ length: 20 }, (_, index) => `ache ${index}`);

    expect(everySymptomOffered(typed, [])).toEqual([...SYMPTOM_KEYS, ...typed.slice(0, 12)]);
  });
});

describe('the advice to tell a doctor', () => {
  it('comes with black, red and pale stool', () => {
    const colours = STOOL_COLOURS.filter((colour) =>
      isWorthTellingADoctor({ colour, symptoms: [] }),
    );

    expect(colours).toEqual(['black', 'red', 'pale']);
  });

  it('comes with blood, and no other symptom', () => {
    const symptoms = SYMPTOM_KEYS.filter((key) =>
      isWorthTellingADoctor({ colour: null, symptoms: [key] }),
    );

    expect(symptoms).toEqual(['blood']);
  });
});
