import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EventsModule } from '../events/events.module.js';
import { AccessModule } from '../memberships/access.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { ManagedStartListsService } from './managed-start-lists.service.js';
import { StartListEditorService } from './start-list-editor.service.js';
import { StartListsController } from './start-lists.controller.js';
import { StartPosition } from './start-position.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([StartPosition]), AccessModule, EventsModule, NoticesModule],
  controllers: [StartListsController],
  providers: [ManagedStartListsService, StartListEditorService],
})
export class StartListsModule {}
