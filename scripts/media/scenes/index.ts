export { sceneSvg } from './render';
export { sceneSchema, type Scene } from './schema';
