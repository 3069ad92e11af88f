import './preview.css';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { addTouchTimestamps } from './addTouchTimestamps';
import { DevApp } from './DevApp';

SplashScreen.preventAutoHideAsync();
addTouchTimestamps();
registerRootComponent(DevApp);
