import type { Provide } from '../Provide';

export function provideVisualize(_provide: Provide): void {}
