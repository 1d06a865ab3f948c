import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessService } from './access.service.js';
import { Membership } from './membership.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Membership])], providers: [AccessService], exports: [AccessService] })
export class AccessModule {}
