const { once } = require('node:events');

module.exports = async () => {
  global.serverProcess.disconnect();
  await once(global.serverProcess, 'exit');
};
