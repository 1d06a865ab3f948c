import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Session } from '../auth/session.entity.js';
import { Clock } from '../common/clock.js';
import type { ExportedFile, Language } from '../common/common.schemas.js';
import { createFileName } from '../common/file-name.js';
import { DogPhoto } from '../dogs/dog-photo.entity.js';
import { HealthRecord } from '../dogs/health-record.entity.js';
import { listOwnDogs } from '../dogs/own-dog.js';
import { getTranslator } from '../i18n/translator.js';
import { Notice } from '../notices/notice.entity.js';
import { renderNotice } from '../notices/render-notice.js';
import { Passkey } from '../passkeys/passkey.entity.js';
import { UsersService } from '../users/users.service.js';

@Injectable()
export class AccountExportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly usersService: UsersService,
  ) {}

  /** Returns the user's data as one JSON file. It holds no credentials and no unpublished score. */
  async exportAccountData(userId: string, language: Language): Promise<ExportedFile> {
    const { manager } = this.dataSource;
    const data = {
      exportedAt: this.clock.now(),
      profile: await this.usersService.getProfile(userId),
      dogs: await this.listDogs(userId),
      licenses: await this.listLicenses(userId),
      entries: await this.listEntries(userId),
      followedEvents: await this.listFollowedEvents(userId),
      notices: await this.listNotices(userId, language),
      passkeys: await manager.find(Passkey, {
        select: { name: true, createdAt: true, lastUsedAt: true },
        where: { userId },
      }),
      sessions: await manager.find(Session, { select: { createdAt: true, lastUsedAt: true }, where: { userId } }),
    };
    return {
      fileName: createFileName(getTranslator(language)('account.exportTitle'), 'json'),
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    };
  }

  private async listDogs(userId: string): Promise<object[]> {
    const { manager } = this.dataSource;
    const dogs = await listOwnDogs(manager, userId);
    const healthRecords = await manager.find(HealthRecord, {
      where: { dog: { ownerId: userId } },
      order: { date: 'ASC' },
    });
    const photos = await manager.findBy(DogPhoto, { dog: { ownerId: userId } });
    return dogs.map(({ id, name, breed, sex, birthDate, microchip, heightCm, sizeCategory, photoId }) => ({
      name,
      breed,
      sex,
      birthDate,
      microchip,
      heightCm,
      sizeCategory,
      healthRecords: healthRecords
        .filter((record) => record.dogId === id)
        .map(({ type, date, validUntil, notes }) => ({ type, date, validUntil, notes })),
      photoJpegBase64: photos.find((photo) => photo.id === photoId)?.jpegData.toString('base64') ?? null,
    }));
  }

  private listLicenses(userId: string): Promise<object[]> {
    return this.dataSource.sql`
      SELECT dog.name AS dog, federation.name AS federation, license.season, license.number, license.level,
             license.status, license.reason, license.created_at AS "requestedAt", license.decided_at AS "decidedAt"
      FROM licenses license
      JOIN dogs dog ON dog.id = license.dog_id
      JOIN federations federation ON federation.id = license.federation_id
      WHERE license.handler_id = ${userId}
      ORDER BY license.created_at`;
  }

  private listEntries(userId: string): Promise<object[]> {
    return this.dataSource.sql`
      SELECT event.title AS event, trial.date, trial.discipline, trial.level, trial.size_category AS "sizeCategory",
             dog.name AS dog, entry.status, entry.reason, participant.bib, participant.note,
             participant.handler_name AS "handlerName", participant.is_in_heat AS "isInHeat",
             run.faults, run.refusals, run.time_seconds AS "timeSeconds", run.manual_outcome AS "manualOutcome"
      FROM entries entry
      JOIN trials trial ON trial.id = entry.trial_id
      JOIN events event ON event.id = trial.event_id
      JOIN dogs dog ON dog.id = entry.dog_id
      JOIN participants participant ON participant.id = entry.participant_id
      LEFT JOIN runs run ON run.entry_id = entry.id AND trial.results_published
      WHERE entry.handler_id = ${userId}
      ORDER BY trial.date, entry.submission_index`;
  }

  private listFollowedEvents(userId: string): Promise<object[]> {
    return this.dataSource.sql`
      SELECT event.title, event.start_date AS "startDate"
      FROM event_follows follow
      JOIN events event ON event.id = follow.event_id
      WHERE follow.user_id = ${userId}
      ORDER BY event.start_date`;
  }

  private async listNotices(userId: string, language: Language): Promise<object[]> {
    const notices = await this.dataSource.manager.find(Notice, { where: { userId }, order: { createdAt: 'ASC' } });
    return notices.map((notice) => {
      const { title, body } = renderNotice(notice, language);
      return { title, body, createdAt: notice.createdAt, readAt: notice.readAt };
    });
  }
}
