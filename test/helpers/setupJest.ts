import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A logged error or warning fails the test. A test that expects one spies on the method.
const consoleMessages = [];
const recordMessage = (...values) => consoleMessages.push(format(...values));
Object.assign(console, { error: recordMessage, warn: recordMessage });

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
