import type { DemoContext } from './demo-context';

export async function seedChat(_demo: DemoContext): Promise<void> {}
