import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { StartListsService } from './start-lists.service.js';
import { StartPosition } from './start-position.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([StartPosition])],
  providers: [StartListsService],
  exports: [StartListsService],
})
export class StartListsModule {}
