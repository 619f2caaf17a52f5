const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const addresses = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () =>
      reject(new Error('The test server did not start.')),
    );
  });
  Object.assign(process.env, addresses);
  global.serverProcess = server;
};
