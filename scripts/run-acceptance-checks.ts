import { spawnSync } from 'node:child_process';

const checkNumbers = process.argv.slice(2).map((checkNumber) => checkNumber.padStart(2, '0'));
const pathPattern = checkNumbers.length > 0 ? `test/acceptance/(${checkNumbers.join('|')})-` : 'test/acceptance/';
const { status } = spawnSync('npm', ['run', 'test:screens', '--', '--verbose', pathPattern], { stdio: 'inherit' });
process.exit(status ?? 1);
