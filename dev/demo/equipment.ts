import type { DemoContext } from './demo-context';

export async function seedEquipment(_demo: DemoContext): Promise<void> {}
