import '@expo/metro-runtime';
import './preview.css';
import './standIns/inputSelection';

import { registerRootComponent } from 'expo';
import { App } from '~/App';

import { createPreviewServices } from './createPreviewServices';
import { applyScenarios } from './scenarios/applyScenarios';

const scenarioNames = new URLSearchParams(window.location.search).get('scenario')?.split(',');
const services = applyScenarios(createPreviewServices(), scenarioNames ?? []);

registerRootComponent(() => <App services={services} />);
