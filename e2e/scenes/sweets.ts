import type { Scene } from './scene';

export const SWEETS_SCENES: Scene[] = [];
