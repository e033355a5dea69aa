import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const pickerDialog = { open: jest.fn() };
  const getEnforcing = (name) =>
    /Picker$/.test(name) ? pickerDialog : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});

configure({ asyncUtilTimeout: 10_000 });

// Hermes has none, so plurals must come out right without it.
delete Intl.PluralRules;

/** Every test also fails on a warning. */
let warnings;
beforeEach(() => {
  warnings = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(parts.join(' ')));
});
afterEach(() => expect(warnings).toEqual([]));
