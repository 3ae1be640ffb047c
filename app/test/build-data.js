const { execSync } = require('node:child_process');
const path = require('node:path');

// Once, before the test files' servers start side by side.
module.exports = () =>
  execSync('npm run --silent build -- data', { cwd: path.join(__dirname, '../..') });
