import { registerRootComponent } from 'expo';
import { createRootComponent } from 'mobile-app/src/App';

import { browserDeviceServices } from './device';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '8000';

// A multiline input grows with its text, as it does on a phone.
const styleSheet = new CSSStyleSheet();
styleSheet.insertRule('textarea { field-sizing: content }');
document.adoptedStyleSheets.push(styleSheet);

registerRootComponent(
  createRootComponent(browserDeviceServices, `http://${location.hostname}:${Number(apiPort)}`),
);
