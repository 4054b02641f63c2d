/** The height of the frame in preview.css, with its bezel and margin. */
const FRAME_OUTER_HEIGHT = 900;

/** Loads the app in an iframe, so that it measures a phone-sized window. */
export function showPhoneFrame(): void {
  const appFrame = document.createElement('iframe');
  appFrame.title = 'App';
  appFrame.src = '/?layout=phone';
  document.getElementById('phone')?.append(appFrame);

  fitFrameToWindow();
  window.addEventListener('resize', fitFrameToWindow);
}

function fitFrameToWindow(): void {
  const scale = Math.min(1, window.innerHeight / FRAME_OUTER_HEIGHT);
  document.documentElement.style.setProperty('--phone-scale', String(scale));
}
