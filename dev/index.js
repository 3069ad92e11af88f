import './preview.css';

import { registerRootComponent } from 'expo';

import { addTouchTimestamps } from './addTouchTimestamps';
import { DevApp } from './DevApp';

addTouchTimestamps();
registerRootComponent(DevApp);
