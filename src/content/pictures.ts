import { pictures } from './pictures.generated';

/** Returns the asset module id of the picture `name`. Throws if no picture has that name. */
export function getPicture(name: string): number {
  const moduleId = pictures.get(name);
  if (moduleId === undefined) {
    throw new Error(`Unknown picture name "${name}". Run "npm run generate:pictures".`);
  }
  return moduleId;
}
