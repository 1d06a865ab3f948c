import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { assertNoLostUpdate } from '../common/lost-update.js';
import { Trial } from '../events/trial.entity.js';
import { AccessService } from '../memberships/access.service.js';
import { ProblemException } from '../problems/problem.exception.js';
import { CompetitionModel } from './competition-model.entity.js';
import type {
  CompetitionModelDetails,
  CompetitionModelInput,
  CompetitionModelList,
  CompetitionModelUpdate,
} from './competition-models.schemas.js';
import { lockFederation } from './lock-federation.js';

const SCORING_FIELDS = ['faultPoints', 'refusalPoints', 'timeFaultPerSecond', 'maxRefusals', 'rankingRule'] as const;

@Injectable()
export class CompetitionModelsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accessService: AccessService,
  ) {}

  async listModels(federationId: string): Promise<CompetitionModelList> {
    const items: CompetitionModelDetails[] = await this.dataSource.sql`
      SELECT model.id, model.name, model.fault_points AS "faultPoints", model.refusal_points AS "refusalPoints",
             model.time_fault_per_second AS "timeFaultPerSecond", model.max_refusals AS "maxRefusals",
             model.ranking_rule AS "rankingRule",
             EXISTS (SELECT FROM trials WHERE model_id = model.id) AS "isInUse",
             EXISTS (SELECT FROM trials WHERE model_id = model.id AND start_list_published) AS "isLocked"
      FROM competition_models model
      WHERE model.federation_id = ${federationId}
      ORDER BY model.created_at, model.name`;
    return { items };
  }

  async createModel(userId: string, federationId: string, input: CompetitionModelInput): Promise<void> {
    await this.accessService.assertPermission(userId, federationId, 'federation:manage');
    await this.dataSource.manager.insert(CompetitionModel, { ...input, federationId, createdAt: this.clock.now() });
  }

  updateModel(userId: string, modelId: string, { base, ...input }: CompetitionModelUpdate): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const model = await this.lockManagedModel(manager, userId, modelId);
      assertNoLostUpdate(model, base, input);
      // The update precedes the check because it waits for a concurrent publication, which locks the model FOR SHARE.
      await manager.update(CompetitionModel, modelId, input);
      const changesScoring = SCORING_FIELDS.some((field) => input[field] !== model[field]);
      if (changesScoring && (await manager.existsBy(Trial, { modelId, startListPublished: true }))) {
        throw new ProblemException('COMPETITION_MODEL_LOCKED', `A published start list uses model ${modelId}.`);
      }
    });
  }

  deleteModel(userId: string, modelId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { federationId } = await this.lockManagedModel(manager, userId, modelId);
      if (await manager.existsBy(Trial, { modelId })) {
        throw new ProblemException('COMPETITION_MODEL_IN_USE', `A trial uses model ${modelId}.`);
      }
      if (!(await manager.existsBy(CompetitionModel, { federationId, id: Not(modelId) }))) {
        throw new ProblemException('LAST_COMPETITION_MODEL', `Federation ${federationId} has no other model.`);
      }
      await manager.delete(CompetitionModel, modelId);
    });
  }

  private async lockManagedModel(manager: EntityManager, userId: string, modelId: string): Promise<CompetitionModel> {
    const { federationId } = await manager.findOneByOrFail(CompetitionModel, { id: modelId });
    await lockFederation(manager, federationId);
    await this.accessService.assertPermission(userId, federationId, 'federation:manage', manager);
    return manager.findOneByOrFail(CompetitionModel, { id: modelId });
  }
}
