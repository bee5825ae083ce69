import type { Command } from './command';

// Every mounted query reads the outbox, which can hold thousands of commands. These functions reuse their last result.

function startsWith(commands: Command[], prefix: Command[]): boolean {
  return prefix.every((command, index) => command === commands[index]);
}

/** Returns a selector that filters once per change of the outbox, and keeps its array while the matches are the same. */
export function createCommandSelector(
  isMatch: (command: Command) => boolean,
): (state: { commands: Command[] }) => Command[] {
  let lastCommands: Command[] | undefined;
  let lastMatches: Command[] = [];

  return ({ commands }) => {
    if (commands === lastCommands) return lastMatches;
    const matches = commands.filter(isMatch);
    if (matches.length !== lastMatches.length || !startsWith(matches, lastMatches)) lastMatches = matches;
    lastCommands = commands;
    return lastMatches;
  };
}

/**
 * Returns a function that applies commands to `response`. When commands were only appended since its last call, it
 * applies just those, so the items that they leave unchanged keep their identity.
 */
export function createIncrementalUpdater<Response>(
  response: Response,
  applyCommands: (response: Response, commands: Command[]) => Response,
): (commands: Command[]) => Response {
  let appliedCommands: Command[] = [];
  let updatedResponse = response;

  return (commands) => {
    updatedResponse = startsWith(commands, appliedCommands)
      ? applyCommands(updatedResponse, commands.slice(appliedCommands.length))
      : applyCommands(response, commands);
    appliedCommands = commands;
    return updatedResponse;
  };
}
