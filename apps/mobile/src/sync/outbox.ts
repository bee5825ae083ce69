import type { ApiError, Endpoint, EndpointInput } from '@car-wash/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../device/services';
import type { ApiClient } from './api-client';
import type { Backoff } from './backoff';
import { classifyError } from './classify-error';
import {
  COMMAND_SCHEMA_VERSION,
  getCommandDefinition,
  type Command,
  type CommandRegistry,
  type OutboxCommand,
} from './command';
import { createJsonStore } from './json-store';
import type { Uploads } from './uploads';

export interface EnqueueOptions<Definition extends Endpoint, Metadata> {
  metadata?: Metadata;
  /** The command holds its partition until these fields arrive. After a restart it is sent without them. */
  lateInput?: Promise<Partial<EndpointInput<Definition>>>;
  /** Defaults to the current time. */
  occurredAt?: string;
}

export interface Outbox {
  /** Pending and failed commands, oldest first. */
  store: StoreApi<{ commands: Command[] }>;
  /** Validates and stores the command before it returns. */
  enqueue<Definition extends Endpoint, Metadata>(
    definition: OutboxCommand<Definition, Metadata>,
    input: EndpointInput<Definition>,
    options?: EnqueueOptions<Definition, Metadata>,
  ): Command;
  retry(commandId: string): void;
  /** Deletes a failed command. */
  dismiss(commandId: string): void;
}

interface OutboxOptions {
  device: DeviceServices;
  api: ApiClient;
  backoff: Backoff;
  uploads: Uploads;
  registry: CommandRegistry;
  memberId: string;
  signal: AbortSignal;
  /** Writes an acknowledged command's effect to the cache. The command is removed afterwards. */
  commitCommand: (command: Command) => Promise<void>;
  /** Runs after a command was acknowledged or refused. */
  onCommandSettled: (command: Command) => void;
}

/** Creates one member's durable queue of writes, with one FIFO per partition, and starts sending. */
export function createOutbox(options: OutboxOptions): Outbox {
  const { device, api, backoff, uploads, registry, signal } = options;
  const storedCommands = createJsonStore<Command>(device.keyValueStore, `outbox:${options.memberId}:`);
  const store = createStore(() => ({ commands: storedCommands.getValues().sort((a, b) => a.sequence - b.sequence) }));
  const activePartitionKeys = new Set<string>();
  const getCommands = (): Command[] => store.getState().commands;

  function persistCommand({ isAwaitingInput, ...command }: Command): void {
    storedCommands.set(command.id, command);
  }

  function updateCommand(commandId: string, changes: Partial<Command>): void {
    const command = getCommands().find(({ id }) => id === commandId);
    if (!command || signal.aborted) return;
    const updatedCommand = { ...command, ...changes };
    persistCommand(updatedCommand);
    store.setState({ commands: getCommands().map((other) => (other === command ? updatedCommand : other)) });
    void drainPartition(command.partitionKey);
  }

  function removeCommand(commandId: string): void {
    storedCommands.remove(commandId);
    store.setState({ commands: getCommands().filter(({ id }) => id !== commandId) });
  }

  async function callEndpoint(command: Command): Promise<void> {
    const { endpoint } = getCommandDefinition(registry, command.commandName);
    await uploads.waitForUploads(command.photoKeys);
    await api.call(endpoint, command.input, { idempotencyKey: command.id, occurredAt: command.occurredAt });
  }

  async function sendCommand(command: Command): Promise<void> {
    try {
      await callEndpoint(command);
    } catch (error) {
      const { code, fields = {} } = error as ApiError;
      if (code !== 'photo_missing') throw error;
      uploads.markMissing(Object.keys(fields));
      await callEndpoint(command);
    }
    await options.commitCommand(command);
    if (!signal.aborted) removeCommand(command.id);
  }

  async function drainPartition(partitionKey: string): Promise<void> {
    if (activePartitionKeys.has(partitionKey)) return;
    activePartitionKeys.add(partitionKey);
    const retryDelay = backoff.createDelay();

    while (!signal.aborted) {
      const command = getCommands().find((candidate) => candidate.partitionKey === partitionKey && !candidate.failure);
      if (!command || command.isAwaitingInput) break;
      try {
        await sendCommand(command);
      } catch (error) {
        const errorClass = classifyError(error);
        if (errorClass === 'unauthorized') break;
        if (errorClass === 'transient') {
          await retryDelay.wait();
          continue;
        }
        const { code, fields } = error as ApiError;
        updateCommand(command.id, { failure: { code, fields } });
      }
      retryDelay.reset();
      options.onCommandSettled(command);
    }
    activePartitionKeys.delete(partitionKey);
  }

  const enqueue: Outbox['enqueue'] = (definition, rawInput, { metadata, lateInput, occurredAt } = {}) => {
    const { endpoint } = getCommandDefinition(registry, definition.endpoint.name);
    const input = endpoint.input.parse(rawInput);
    const command: Command = {
      id: device.system.generateUuid(),
      schemaVersion: COMMAND_SCHEMA_VERSION,
      sequence: (getCommands().at(-1)?.sequence ?? 0) + 1,
      commandName: endpoint.name,
      input,
      metadata,
      partitionKey: definition.getPartitionKey(input as never),
      photoKeys: definition.getPhotoKeys?.(input as never) ?? [],
      occurredAt: occurredAt ?? device.systemClock.getNow(),
      isAwaitingInput: lateInput !== undefined,
    };
    persistCommand(command);
    store.setState({ commands: [...getCommands(), command] });

    void lateInput
      ?.catch(() => ({}))
      .then((fields) => updateCommand(command.id, { input: { ...input, ...fields }, isAwaitingInput: false }));
    void drainPartition(command.partitionKey);
    return command;
  };

  for (const { partitionKey } of getCommands()) void drainPartition(partitionKey);

  return {
    store,
    enqueue,
    retry: (commandId) => updateCommand(commandId, { failure: undefined }),
    dismiss(commandId) {
      if (getCommands().some(({ id, failure }) => id === commandId && failure)) removeCommand(commandId);
    },
  };
}
