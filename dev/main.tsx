import 'maplibre-gl/dist/maplibre-gl.css';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../App';
import { browserCapabilities } from './fakes/capabilities';

// The bottom sheet calls this when an input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

createRoot(document.getElementById('root')!).render(
  <App native={browserCapabilities} />,
);
