import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Root } from '../../apps/mobile/src/root';
import { ControlPage } from './control-page';
import { installFontScale } from './font-scale';
import { applyPhoneStyles } from './phone-styles';
import { createPreviewDevice } from './preview-device';

const MAX_PHONE_WIDTH = 600;

// A wide window shows the controls, and loads this same bundle again in a phone-sized frame.
if (window.innerWidth > MAX_PHONE_WIDTH && window.parent === window) {
  registerRootComponent(ControlPage);
} else {
  applyPhoneStyles();
  installFontScale();
  const services = createPreviewDevice();
  registerRootComponent(() => createElement(Root, { services }));
}
