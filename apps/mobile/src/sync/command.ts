import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
  Language,
  Membership,
  ParsedEndpointInput,
} from '@car-wash/domain';

export const COMMAND_SCHEMA_VERSION = 1;

/** A write in the outbox. This is its stored format. */
export interface Command<Input = Record<string, unknown>, Metadata = unknown> {
  /** Also the idempotency key. */
  id: string;
  schemaVersion: number;
  /** The position in the outbox. Device time cannot order commands, because the member can set it back. */
  sequence: number;
  /** The endpoint's name. */
  commandName: string;
  input: Input;
  /** Data that screens need while the command is pending, such as a name. It is not sent. */
  metadata: Metadata;
  partitionKey: string;
  photoKeys: string[];
  occurredAt: string;
  /** True while part of the input, such as a location, is still being read. It is not restored after a restart. */
  isAwaitingInput?: boolean;
  /** Set when the server refused the command. */
  failure?: { code: string; fields?: Record<string, string> };
}

export interface UpdateContext<Query extends Endpoint> {
  queryInput: EndpointInput<Query>;
  membership: Membership;
}

/** How a command changes the cached response of one query. */
export interface QueryUpdate<PendingCommand> {
  query: Endpoint;
  apply: (response: never, command: PendingCommand, context: never) => unknown;
}

type CommandOf<Definition extends Endpoint, Metadata> = Command<ParsedEndpointInput<Definition>, Metadata>;

/**
 * `apply` is pure. It must also be idempotent, because a refetched response can already contain the command's effect.
 */
export type DefineUpdate<PendingCommand> = <Query extends Endpoint>(
  query: Query,
  apply: (
    response: EndpointResponse<Query>,
    command: PendingCommand,
    context: UpdateContext<Query>,
  ) => EndpointResponse<Query>,
) => QueryUpdate<PendingCommand>;

export interface CommandDescription {
  title: string;
  /** What the member typed, so that a refused write stays readable. */
  content?: string;
}

interface CommandOptions<Definition extends Endpoint, Metadata> {
  /** Commands with the same key are sent one at a time, in order. */
  getPartitionKey: (input: ParsedEndpointInput<Definition>) => string;
  /** The command waits until these photos are uploaded. */
  getPhotoKeys?: (input: ParsedEndpointInput<Definition>) => string[];
  /** The updated queries are also refetched after the acknowledgement. */
  getUpdates: (
    defineUpdate: DefineUpdate<CommandOf<Definition, Metadata>>,
  ) => QueryUpdate<CommandOf<Definition, Metadata>>[];
  /** Further queries to refetch after the acknowledgement. */
  invalidates?: Endpoint[];
  describe: (command: CommandOf<Definition, Metadata>, language: Language) => CommandDescription;
}

export interface OutboxCommand<Definition extends Endpoint = Endpoint, Metadata = unknown> {
  endpoint: Definition;
  updates: QueryUpdate<Command>[];
  affectedQueryNames: string[];
  getPartitionKey(input: ParsedEndpointInput<Definition>): string;
  getPhotoKeys?(input: ParsedEndpointInput<Definition>): string[];
  describe(command: CommandOf<Definition, Metadata>, language: Language): CommandDescription;
}

/** Declares how a command endpoint behaves offline. */
export function defineOutboxCommand<Definition extends Endpoint, Metadata = undefined>(
  endpoint: Definition,
  { getUpdates, invalidates = [], ...options }: CommandOptions<Definition, Metadata>,
): OutboxCommand<Definition, Metadata> {
  const updates = getUpdates((query, apply) => ({ query, apply })) as QueryUpdate<Command>[];
  const affectedQueryNames = [...updates.map(({ query }) => query), ...invalidates].map(({ name }) => name);
  return { ...options, endpoint, updates, affectedQueryNames };
}

export type CommandRegistry = ReadonlyMap<string, OutboxCommand>;

export function createCommandRegistry(definitions: OutboxCommand[]): CommandRegistry {
  return new Map(definitions.map((definition) => [definition.endpoint.name, definition]));
}

export function getCommandDefinition(registry: CommandRegistry, commandName: string): OutboxCommand {
  const definition = registry.get(commandName);
  if (!definition) throw new Error(`commandName=${commandName} is not listed in a feature's commands`);
  return definition;
}

/** Returns `response` as it will be once `commands` are applied on the server. */
export function applyCommands<Response>(
  registry: CommandRegistry,
  commands: Command[],
  queryName: string,
  response: Response,
  context: UpdateContext<Endpoint>,
): Response {
  let updatedResponse = response;
  for (const command of commands) {
    for (const update of getCommandDefinition(registry, command.commandName).updates) {
      if (update.query.name !== queryName) continue;
      updatedResponse = update.apply(updatedResponse as never, command, context as never) as Response;
    }
  }
  return updatedResponse;
}
