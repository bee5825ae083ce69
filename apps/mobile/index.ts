import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { createNativeServices } from './src/device/native/create-native-services';
import { Root } from './src/root';

const services = createNativeServices(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => createElement(Root, { services }));
