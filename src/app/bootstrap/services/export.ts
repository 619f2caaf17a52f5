import type { Provide } from '../Provide';

export function provideExport(_provide: Provide): void {}
