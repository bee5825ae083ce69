import { runExpo } from './expo-cli';

runExpo('apps/mobile', ['customize', 'tsconfig.json']);
