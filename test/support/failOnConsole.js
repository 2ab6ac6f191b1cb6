import { format } from 'node:util';

let messages = [];

beforeEach(() => {
  messages = [];
  for (const methodName of ['warn', 'error']) {
    jest.spyOn(console, methodName).mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
