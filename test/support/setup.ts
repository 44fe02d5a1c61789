import { setNow } from './time';

// Hermes has no Intl.PluralRules.
delete Intl.PluralRules;

// Tests provoke the handled errors that logError prints.
console.info = () => {};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  // A Friday.
  setNow('2027-01-22T14:32:00');
});
