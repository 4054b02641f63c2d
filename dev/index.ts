import { showApp } from './showApp';
import { showControlPanel } from './showControlPanel';
import { showPhoneFrame } from './showPhoneFrame';

/** The narrowest window in which the phone frame and the control panel fit side by side. */
const MIN_FRAMED_WINDOW_WIDTH = 860;

const defaultLayout = window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH ? 'framed' : 'full';
const layout = new URLSearchParams(location.search).get('layout') ?? defaultLayout;

// public/preview.css describes each layout.
document.documentElement.dataset.layout = layout;

if (layout === 'framed') {
  showPhoneFrame();
} else {
  const services = showApp();
  if (layout !== 'app') showControlPanel(services);
}
