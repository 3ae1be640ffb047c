// Each test file has a server of its own: on a shared one, what the map shows depends on which
// files ran before.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const cwd = path.join(__dirname, '../..');
    this.server = fork('api/test/stand-in.ts', { cwd, execArgv: ['--import', 'tsx'] });
    const { url, consoleFile } = await new Promise((resolve, reject) => {
      this.server
        .once('message', resolve)
        .once('exit', () => reject(new Error('The stand-in did not start.')));
    });
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = url;
    this.global.process.env.STAND_IN_CONSOLE = consoleFile;
  }

  async teardown() {
    this.server.disconnect();
    await once(this.server, 'exit');
    await super.teardown();
  }
};
