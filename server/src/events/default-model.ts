import type { EntityManager } from 'typeorm';
import { CompetitionModel } from '../federations/competition-model.entity.js';

/** Returns the id of the federation's oldest competition model, which is created with the federation. */
export async function getDefaultModelId(manager: EntityManager, federationId: string): Promise<string> {
  const model = await manager.findOneOrFail(CompetitionModel, {
    where: { federationId },
    order: { createdAt: 'ASC', id: 'ASC' },
  });
  return model.id;
}
