import { type DynamicModule, Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { z } from 'zod';
import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CatalogueModule } from './catalogue/catalogue.module.js';
import { ClubsModule } from './clubs/clubs.module.js';
import type { Clock } from './common/clock.js';
import type { Configuration } from './configuration/configuration.js';
import { ConfigurationModule } from './configuration/configuration.module.js';
import { DashboardModule } from './dashboard/dashboard.module.js';
import { createDataSourceOptions } from './database/data-source-options.js';
import { DogsModule } from './dogs/dogs.module.js';
import { EntriesModule } from './entries/entries.module.js';
import { EntryReviewModule } from './entry-review/entry-review.module.js';
import { EventLifecycleModule } from './event-lifecycle/event-lifecycle.module.js';
import { EventsModule } from './events/events.module.js';
import { FederationsModule } from './federations/federations.module.js';
import { HealthModule } from './health/health.module.js';
import { LicensesModule } from './licenses/licenses.module.js';
import { AccessModule } from './memberships/access.module.js';
import { MembershipsModule } from './memberships/memberships.module.js';
import { NoticesModule } from './notices/notices.module.js';
import { PasskeysModule } from './passkeys/passkeys.module.js';
import { ProblemFilter } from './problems/problem.filter.js';
import { createValidationProblem } from './problems/validation-problem.js';
import { RankingsModule } from './rankings/rankings.module.js';
import { RemindersModule } from './reminders/reminders.module.js';
import { ResultsModule } from './results/results.module.js';
import { RunsModule } from './runs/runs.module.js';
import { StartListsModule } from './start-lists/start-lists.module.js';
import { UsersModule } from './users/users.module.js';

const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => createValidationProblem(issues as z.core.$ZodIssue[]),
});

@Module({
  // A module injects only services of the modules listed before it.
  imports: [
    HealthModule,
    UsersModule,
    NoticesModule,
    AccessModule,
    MembershipsModule,
    AuthModule,
    FederationsModule,
    ClubsModule,
    DogsModule,
    LicensesModule,
    EventsModule,
    CatalogueModule,
    EntriesModule,
    StartListsModule,
    ResultsModule,
    RunsModule,
    RankingsModule,
    EventLifecycleModule,
    EntryReviewModule,
    PasskeysModule,
    AccountModule,
    DashboardModule,
    RemindersModule,
  ],
  providers: [
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
})
export class AppModule {
  static register(configuration: Configuration, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigurationModule.register(configuration, clock),
        TypeOrmModule.forRoot({
          ...createDataSourceOptions(configuration.DATABASE_URL),
          autoLoadEntities: true,
          retryAttempts: 0,
        }),
      ],
    };
  }
}
