import type { EntityManager } from 'typeorm';
import { User } from '../../src/users/user.entity.js';

export async function seedDemoData(manager: EntityManager, now: Date): Promise<void> {
  await manager.insert(User, {
    email: 'handler@salto.example',
    name: 'Inês Carvalho',
    language: 'en',
    country: 'PT',
    createdAt: now,
  });
}
