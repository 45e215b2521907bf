import cameraScenes from '../assets/cameraScenes.json';

export const BROKEN_STILL_URL = 'data:image/jpeg;base64,AAAA';

let stillCount = 0;

/** Returns a drawing of a scene with the time on it, so that each still differs visibly. */
export function createStillUrl(sceneIndex: number): string {
  stillCount += 1;
  const time = new Date().toTimeString().slice(0, 8);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" id="still-${stillCount}" width="1280" height="720" viewBox="0 0 320 180">
    ${cameraScenes[sceneIndex % cameraScenes.length]}
    <text x="160" y="26" text-anchor="middle" font-family="monospace" font-size="10" fill="#1A2639">${time}</text>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
