import { runExpo } from './expo-cli';

// Minifying takes longer than the rest of the export, and the browser tests do not need it.
runExpo('dev/preview', ['export', '--platform', 'web', '--no-minify']);
