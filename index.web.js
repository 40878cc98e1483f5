import { registerRootComponent } from 'expo';

import { App } from './src/App';

// Phones get the icon font from the native build.
// @ts-expect-error Metro gives an asset's address.
const fontUrl = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const icons = new FontFace('MaterialDesignIcons', `url(${fontUrl})`, { display: 'block' });
document.fonts.add(icons);
icons.load();

registerRootComponent(App);
