import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { AssociationFilesController } from './association-files.controller.js';
import { PasskeyChallenge } from './passkey-challenge.entity.js';
import { PasskeyChallengesService } from './passkey-challenges.service.js';
import { PasskeySignInService } from './passkey-sign-in.service.js';
import { Passkey } from './passkey.entity.js';
import { PasskeysController } from './passkeys.controller.js';
import { PasskeysService } from './passkeys.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Passkey, PasskeyChallenge]), AuthModule, NoticesModule, RateLimitsModule],
  controllers: [PasskeysController, AssociationFilesController],
  providers: [PasskeysService, PasskeySignInService, PasskeyChallengesService],
})
export class PasskeysModule {}
