import { Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { LEVELS, SIZE_CATEGORIES } from '../common/common.schemas.js';
import { createPage, parseCursor } from '../common/pagination.js';
import { getSeason } from '../domain/seasons.js';
import { HANDLER_NAME_SQL } from '../entries/handler-name.js';
import { Trial } from '../events/trial.entity.js';
import { getCurrentSeason } from '../federations/current-season.js';
import { Federation } from '../federations/federation.entity.js';
import type {
  RankingClass,
  RankingClassList,
  RankingPage,
  RankingPosition,
  RankingQuery,
  RankingResultList,
} from './rankings.schemas.js';
import type { Standing } from './standings.js';
import { IS_RANKED_TRIAL_SQL, StandingsService } from './standings.service.js';

const sortKeySchema = z.tuple([z.int(), z.string()]);

type ClassDate = Omit<RankingClass, 'season'> & { date: string };

interface DogNames {
  dogId: string;
  dogName: string;
  handlerId: string;
  handlerName: string | null;
}

@Injectable()
export class RankingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly standingsService: StandingsService,
    private readonly clock: Clock,
  ) {}

  /** Lists the rankings that have a published trial, latest season first. */
  async listClasses(federationId: string): Promise<RankingClassList> {
    const { seasonStartMonth } = await this.getFederation(federationId);
    // Probing each class of each season reads a few index entries; listing distinct classes would read every trial.
    const items = await this.dataSource.query<RankingClass[]>(
      `SELECT season, class_level AS level, class_size AS "sizeCategory"
       FROM (SELECT min(start_date) AS first_date, max(end_date) AS last_date FROM events WHERE federation_id = $1) AS dates,
         generate_series(extract(year FROM first_date)::int - 1, extract(year FROM last_date)::int) AS season,
         unnest($3::int[]) AS class_level, unnest($4::text[]) AS class_size,
         LATERAL (
           SELECT FROM trials JOIN events ON events.id = trials.event_id
           WHERE ${IS_RANKED_TRIAL_SQL} AND events.federation_id = $1
             AND trials.level = class_level AND trials.size_category = class_size
             AND trials.date >= make_date(season, $2, 1) AND trials.date < make_date(season + 1, $2, 1)
           LIMIT 1
         ) AS first_trial
       ORDER BY season DESC, class_level, array_position($4, class_size)`,
      [federationId, seasonStartMonth, LEVELS, SIZE_CATEGORIES],
    );
    return { items };
  }

  async getRankingPage(federationId: string, query: RankingQuery, userId: string | null): Promise<RankingPage> {
    const federation = await this.getFederation(federationId);
    const { standings, bestResultCount } = await this.standingsService.getRanking(federation, query);
    const [lastPoints, lastDogId] = query.cursor ? parseCursor(query.cursor, sortKeySchema) : [Infinity, ''];
    const page = createPage(
      standings.filter(({ points, dogId }) => points < lastPoints || (points === lastPoints && dogId > lastDogId)),
      query.limit,
      ({ points, dogId }) => [points, dogId],
    );
    const namesByDogId = await this.getNamesByDogId(page.items);
    const items = page.items.flatMap((standing) => {
      const names = namesByDogId.get(standing.dogId);
      return names ? { ...standing, ...names, isOwnDog: names.handlerId === userId } : [];
    });
    return { items, nextCursor: page.nextCursor, dogCount: standings.length, bestResultCount };
  }

  /** Lists the dog's results that earned points, best first. */
  async listDogResults(federationId: string, dogId: string, rankingClass: RankingClass): Promise<RankingResultList> {
    const standing = await this.findStanding(await this.getFederation(federationId), rankingClass, dogId);
    if (!standing) return { items: [] };
    const trials = await this.dataSource.manager.find(Trial, {
      where: { id: Any(standing.results.map((result) => result.trialId)) },
      relations: { event: true },
    });
    const items = standing.results.flatMap((result, index) => {
      const trial = trials.find(({ id }) => id === result.trialId);
      const isCounted = index < standing.countedResultCount;
      return trial
        ? { ...result, date: trial.date, discipline: trial.discipline, eventTitle: trial.event.title, isCounted }
        : [];
    });
    return { items };
  }

  /** Lists the current-season positions of the user's dogs, or of `dogId` alone, best rank first. */
  async listPositions(userId: string, dogId: string | null = null): Promise<RankingPosition[]> {
    const now = this.clock.now();
    const dogClasses = await this.dataSource.query<
      (ClassDate & { dogId: string; dogName: string; federationId: string })[]
    >(
      `SELECT dogs.id AS "dogId", dogs.name AS "dogName", events.federation_id AS "federationId", trials.level,
         trials.size_category AS "sizeCategory", max(trials.date) AS date
       FROM dogs
       JOIN entries ON entries.dog_id = dogs.id
       JOIN trials ON trials.id = entries.trial_id
       JOIN events ON events.id = trials.event_id
       WHERE ${IS_RANKED_TRIAL_SQL} AND dogs.owner_id = $1 AND dogs.deleted_at IS NULL AND dogs.id = coalesce($2, dogs.id)
       GROUP BY dogs.id, events.federation_id, trials.level, trials.size_category`,
      [userId, dogId],
    );
    const federations = await this.dataSource.manager.findBy(Federation, {
      id: Any(dogClasses.map((dogClass) => dogClass.federationId)),
    });

    const positions: RankingPosition[] = [];
    for (const federation of federations) {
      const season = getCurrentSeason(federation, now);
      for (const dogClass of dogClasses.filter(({ federationId }) => federationId === federation.id)) {
        if (getSeason(dogClass.date, federation.seasonStartMonth) < season) continue;
        const standing = await this.findStanding(federation, { ...dogClass, season }, dogClass.dogId);
        if (standing) positions.push({ ...dogClass, ...standing, season, federationShortName: federation.shortName });
      }
    }
    return positions.sort((left, right) => left.rank - right.rank || right.points - left.points);
  }

  private getFederation(federationId: string): Promise<Federation> {
    return this.dataSource.manager.findOneByOrFail(Federation, { id: federationId });
  }

  private async findStanding(
    federation: Federation,
    rankingClass: RankingClass,
    dogId: string,
  ): Promise<Standing | undefined> {
    const { standings } = await this.standingsService.getRanking(federation, rankingClass);
    return standings.find((standing) => standing.dogId === dogId);
  }

  /** A dog is listed with the handler of its best result, whose name that result already made public. */
  private async getNamesByDogId(standings: Standing[]): Promise<Map<string, DogNames>> {
    const rows = await this.dataSource.query<DogNames[]>(
      `SELECT dogs.id AS "dogId", dogs.name AS "dogName", users.id AS "handlerId", ${HANDLER_NAME_SQL} AS "handlerName"
       FROM entries
       JOIN dogs ON dogs.id = entries.dog_id
       JOIN users ON users.id = entries.handler_id
       JOIN participants ON participants.id = entries.participant_id
       WHERE entries.id = ANY($1)`,
      [standings.map((standing) => standing.results[0]?.entryId)],
    );
    return new Map(rows.map((row) => [row.dogId, row]));
  }
}
