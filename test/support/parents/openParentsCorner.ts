import { passGate } from '../app/passGate';
import { pressButton } from '../app/pressButton';

/** Goes from Home through the gate, then presses each of `buttonNames`. */
export async function openParentsCorner(...buttonNames: (string | RegExp)[]): Promise<void> {
  await pressButton('Grown-ups');
  await passGate();
  for (const name of buttonNames) await pressButton(name);
}
