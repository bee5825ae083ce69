const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');
const WebSocket = require('ws');

let backendModule;

/** Gives each test file `globalThis.backend`: the real server on its own database, with the test factories. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // This loads the server outside Jest's module registry and its React Native mocks.
    backendModule ??= tsx.require('./backend.ts', __filename);
    const { startTestServer, ...factories } = backendModule;
    this.server = await startTestServer();
    // The preset replaces `fetch` with a stub, and has no WebSocket.
    const transport = { fetch, createWebSocket: (url) => new WebSocket(url) };
    this.global.backend = { ...factories, server: this.server, transport };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
