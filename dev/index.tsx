import '@expo/metro-runtime';
import './preview.css';
import './standIns/inputSelection';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '~/App';

import { createPreviewServices } from './createPreviewServices';
import { applyScenarios } from './scenarios/applyScenarios';

// The default on a phone. Without it, the controls of an inactive tab stay focusable.
enableScreens();

const scenarioNames = new URLSearchParams(window.location.search).get('scenario')?.split(',');
const services = applyScenarios(createPreviewServices(), scenarioNames ?? []);

registerRootComponent(() => <App services={services} />);
