import { describe, expect, test, vi } from 'vitest';
import { createCommandSelector, createIncrementalUpdater } from '../../src/sync/pending-commands';

const [first, second, third] = ['first', 'second', 'third'].map((id) => ({ id }));

describe('createCommandSelector', () => {
  test('keeps its array when a command that does not match is added', () => {
    const selectCommands = createCommandSelector((command) => command === first);

    expect(selectCommands({ commands: [first] })).toBe(selectCommands({ commands: [first, second] }));
  });

  test.each([
    ['added', [first, second, third]],
    ['removed', [first]],
    ['replaced', [first, third]],
  ])('returns the new matches when one is %s', (_name, commands) => {
    const selectCommands = createCommandSelector(() => true);
    selectCommands({ commands: [first, second] });

    expect(selectCommands({ commands })).toEqual(commands);
  });
});

describe('createIncrementalUpdater', () => {
  const appendIds = (ids, commands) => [...ids, ...commands.map(({ id }) => id)];

  test('applies only an appended command', () => {
    const applyCommands = vi.fn(appendIds);
    const updateResponse = createIncrementalUpdater(['cached'], applyCommands);
    updateResponse([first]);

    updateResponse([first, second]);

    expect(applyCommands).toHaveBeenLastCalledWith(['cached', 'first'], [second]);
  });

  test.each([
    ['the first is removed', [second], ['cached', 'second']],
    ['the last is removed', [first], ['cached', 'first']],
    ['one is replaced', [first, third], ['cached', 'first', 'third']],
  ])('starts again from the response when %s', (_name, commands, expectedIds) => {
    const updateResponse = createIncrementalUpdater(['cached'], appendIds);
    updateResponse([first, second]);

    expect(updateResponse(commands)).toEqual(expectedIds);
  });
});
