const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async () => {
  const root = path.join(__dirname, '../..');
  const server = fork('api/test/stand-in.ts', { cwd: root, execArgv: ['--import', 'tsx'] });
  globalThis.standIn = server;
  const { url, consoleFile } = await new Promise((resolve, reject) => {
    server
      .once('message', resolve)
      .once('exit', () => reject(new Error('The stand-in did not start.')));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  process.env.STAND_IN_CONSOLE = consoleFile;
};
