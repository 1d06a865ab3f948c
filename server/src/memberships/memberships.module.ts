import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { AccessModule } from './access.module.js';
import { InvitationsService } from './invitations.service.js';
import { MembersService } from './members.service.js';
import { MembershipsController } from './memberships.controller.js';

@Module({
  imports: [AccessModule, NoticesModule, RateLimitsModule],
  controllers: [MembershipsController],
  providers: [InvitationsService, MembersService],
})
export class MembershipsModule {}
