import type { Scene } from './scene';

export const INSIGHTS_SCENES: Scene[] = [];
