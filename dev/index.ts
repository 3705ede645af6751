/** The browser preview: the real app, with fakes in place of the phone. */

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createRuntime } from '@/store/runtime';

import { createFakeDevice } from './fakes/device';
import { API_URL } from './preview/devServer';
import { PreviewPage } from './preview/PreviewPage';

const MAX_PHONE_WIDTH = 500;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  // A multiline TextInput grows with its text on a phone. A textarea must be told to.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
  const device = createFakeDevice(localStorage);
  const runtime = createRuntime(API_URL, device);
  window.preview = { device, runtime };
  registerRootComponent(() => createElement(App, { runtime }));
}
