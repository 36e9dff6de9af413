import { describe, expect, it } from 'vitest';
import { fault, faultsOf, itReports } from '../testing/faults';
import { edit, WORDS } from '../testing/sample';

const IPA = 'dɪˈpɑːzɪt';

describe('IPA', () => {
  itReports(WORDS, [
    ['"ɒ" is not a symbol of American IPA', IPA, 'dɪˈpɒzɪt'],
    ['needs the stress mark', IPA, 'dɪpɑːzɪt'],
    ['differs in stress', IPA, 'ˈdɪpɑːzɪt'],
    ['differs in syllables', IPA, 'dɪˈpɑːzt'],
    ['differs in consonants', IPA, 'dɪˈbɑːzɪt'],
  ]);

  it('lets a matching say overrule the dictionary', () => {
    const changes = edit(WORDS, IPA, 'ˈdɪpɑːzɪt\n    say: { deposit: d ih1 p aa0 z ih0 t }');
    expect(faultsOf(changes, WORDS)).not.toContainEqual(fault('differs'));
  });
});

describe('gap questions', () => {
  itReports(WORDS, [
    ['gives its word away', 'New tenants', 'As deposit, tenants', 'gap:'],
    ['repeats the example', /New tenants.*/, 'We return the ____ within a week.', 'gap:'],
    ['distractors must differ', 'receipt, salary', 'receipt, Deposit'],
    ['"a" before the blank rules out "invoice"', 'receipt', 'invoice', 'gap:'],
  ]);
});

describe('meanings and examples', () => {
  itReports(WORDS, [
    ['the English meaning contains its headword', 'money paid', 'a deposit paid'],
    ['"phóng to" is also a meaning of "enlarge"', 'vi: tiền đặt cọc', 'vi: phóng to'],
    ['the example does not use "deposit"', 'return the deposit', 'return the money'],
    ['the example does not use "depositor"', 'every depositor', 'every customer'],
  ]);
});
