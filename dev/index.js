import './preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
